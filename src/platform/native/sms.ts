import { sendSMSAsync } from 'expo-sms';
import type { Sms } from '../sms';

export const nativeSms: Sms = {
  // Despite its name, sendSMSAsync only opens the composer. Both platforms reject when there is none.
  async openDraft(phoneNumber, message) {
    await sendSMSAsync([phoneNumber], message);
  },
};
