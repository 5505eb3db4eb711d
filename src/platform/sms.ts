export interface Sms {
  /** Opens the messaging app with a draft for the walker to send. Rejects when the device cannot text. */
  openDraft(phoneNumber: string, message: string): Promise<void>;
}
