import { createHash } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';

/** A hash is a valid document ID whatever `text` contains, and keeps `text` itself out of the path. */
const getDocumentId = (text: string) => createHash('sha256').update(text).digest('hex');

/** Derived from the address that received the code, because a client can edit its Auth user's `email`. */
export const getUid = (email: string) => getDocumentId(email);

export const getCodeDocument = (email: string) => getFirestore().doc(`codes/${getDocumentId(email)}`);

export const getGrantDocument = (uid: string) => getFirestore().doc(`grants/${uid}`);

export const getEntitlementDocument = (purchaseId: string) =>
  getFirestore().doc(`entitlements/${getDocumentId(purchaseId)}`);

export const getUserDocument = (uid: string) => getFirestore().doc(`users/${uid}`);

export const getDeviceDocument = (uid: string, token: string) =>
  getUserDocument(uid).collection('devices').doc(getDocumentId(token));
