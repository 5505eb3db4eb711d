import { type DecodedIdToken, FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';
import { RefusalError } from '../defineCallable';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

export async function hasAccount(uid: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users.length > 0;
}

/** Verifies the Bearer ID token. A callable's own check accepts a deleted account's token until it expires. */
export async function verifyCaller(auth: CallableRequest['auth']): Promise<DecodedIdToken> {
  if (!auth) throw new RefusalError('signed-out');
  try {
    return await getAuth().verifyIdToken(auth.rawToken, true);
  } catch (error) {
    const isTokenInvalid = error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code);
    if (isTokenInvalid) throw new RefusalError('signed-out');
    throw error;
  }
}
