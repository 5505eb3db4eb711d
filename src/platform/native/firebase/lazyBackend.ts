import type { Backend } from '../../backend';

/** Creates a backend that forwards each call to the result of `getBackend`, so nothing loads before first use. */
export function createLazyBackend(getBackend: () => Promise<Backend>): Backend {
  return {
    requestCode: async (email) => (await getBackend()).requestCode(email),
    verifyCode: async (email, code) => (await getBackend()).verifyCode(email, code),
    signIn: async (customToken) => (await getBackend()).signIn(customToken),
    refreshAccount: async () => (await getBackend()).refreshAccount(),
    signOut: async () => (await getBackend()).signOut(),
    deleteAccount: async () => (await getBackend()).deleteAccount(),
    registerDevice: async (device) => (await getBackend()).registerDevice(device),
    unregisterDevice: async (token) => (await getBackend()).unregisterDevice(token),
    verifyPurchase: async (installId, receipt) => (await getBackend()).verifyPurchase(installId, receipt),
  };
}
