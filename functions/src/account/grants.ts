import { getAuth } from 'firebase-admin/auth';
import { claimsSchema } from '../../../src/domain/server/accountContract';
import { getGrantDocument, getUid } from '../documents';
import { hasAccount } from './users';

/** Copies the stored grant of `uid`, or its absence, into that user's custom claims. */
export async function updateGrantClaim(uid: string): Promise<void> {
  const grant = await getGrantDocument(uid).get();
  await getAuth().setCustomUserClaims(uid, claimsSchema.parse(grant.data() ?? {}));
}

/** Grants access to the canonical `email`, which needs no account yet. A null `grantExpiresAtMs` revokes it. */
export async function setGrant(email: string, grantExpiresAtMs: number | null): Promise<void> {
  const uid = getUid(email);
  const document = getGrantDocument(uid);
  if (grantExpiresAtMs === null) await document.delete();
  else await document.set({ grantExpiresAtMs });
  if (await hasAccount(uid)) await updateGrantClaim(uid);
}
