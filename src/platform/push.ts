/** The notification permission and this phone's address for remote notifications. */
export interface Push {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it is still allowed, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the APNs or FCM token. Without a connection it can reject or stay pending. */
  getToken(): Promise<string>;
}
