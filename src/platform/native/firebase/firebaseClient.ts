import { type Auth, signInWithCustomToken, signOut } from 'firebase/auth';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';
import * as z from 'zod/mini';
import { claimsSchema } from '../../../domain/server/accountContract';
import { refusalSchema } from '../../../domain/server/callableContract';
import { verifiedPurchaseSchema } from '../../../domain/server/purchaseContract';
import { type Account, type Backend, BackendRefusalError } from '../../backend';

const idTokenSchema = z.extend(claimsSchema, { email: z.string() });

export function createFirebaseClient(auth: Auth, functions: Functions): Backend {
  async function callFunction(name: string, data: object): Promise<unknown> {
    try {
      return (await httpsCallable(functions, name)(data)).data;
    } catch (error) {
      const refusal = refusalSchema.safeParse(error instanceof FunctionsError ? error.details : null);
      throw refusal.success ? new BackendRefusalError(refusal.data.reason) : error;
    }
  }

  /** Fetches a new ID token, because custom claims change only then. */
  async function refreshAccount(): Promise<Account> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new BackendRefusalError('signed-out');
    try {
      const { claims } = await auth.currentUser.getIdTokenResult(true);
      const { email, grantExpiresAtMs = null } = idTokenSchema.parse(claims);
      return { email, grantExpiresAtMs };
    } catch (error) {
      // The SDK clears currentUser when the account has been deleted or disabled.
      throw auth.currentUser ? error : new BackendRefusalError('signed-out');
    }
  }

  /** Refreshes the token first: a callable silently omits the Bearer header when its own refresh fails. */
  async function callAuthenticatedFunction(name: string, data: object): Promise<void> {
    await refreshAccount();
    await callFunction(name, data);
  }

  return {
    async requestCode(email) {
      await callFunction('requestCode', { email });
    },
    verifyCode: async (email, code) => z.string().parse(await callFunction('verifyCode', { email, code })),
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
      return refreshAccount();
    },
    refreshAccount,
    signOut: () => signOut(auth),
    async deleteAccount() {
      await callAuthenticatedFunction('deleteAccount', {});
      await signOut(auth);
    },
    registerDevice: (device) => callAuthenticatedFunction('registerDevice', device),
    unregisterDevice: (token) => callAuthenticatedFunction('unregisterDevice', { token }),
    verifyPurchase: async (installId, receipt) =>
      verifiedPurchaseSchema.parse(await callFunction('verifyPurchase', { installId, receipt })),
  };
}
