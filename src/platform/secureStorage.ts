/** The keychain or keystore. Reads reject while the phone is locked; iOS values outlive an uninstall. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
