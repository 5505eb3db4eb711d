export function createFakeSms() {
  const sms = {
    drafts: [] as { phoneNumber: string; message: string }[],
    canText: true,
    async openDraft(phoneNumber: string, message: string) {
      if (!sms.canText) throw new Error(`No messaging app handles phoneNumber ${phoneNumber}`);
      sms.drafts.push({ phoneNumber, message });
    },
  };
  return sms;
}
