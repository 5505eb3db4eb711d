import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod/mini';
import { deviceRecordSchema } from '../../../src/domain/server/accountContract';
import { defineCallable } from '../defineCallable';
import { getDeviceDocument, getGrantDocument, getUserDocument } from '../documents';
import { verifyCaller } from './users';

export const registerDevice = defineCallable({
  schema: deviceRecordSchema,
  async handleRequest(device, auth) {
    const { uid } = await verifyCaller(auth);
    await getDeviceDocument(uid, device.token).set(device);
  },
});

export const unregisterDevice = defineCallable({
  schema: z.pick(deviceRecordSchema, { token: true }),
  async handleRequest({ token }, auth) {
    const { uid } = await verifyCaller(auth);
    await getDeviceDocument(uid, token).delete();
  },
});

export const deleteAccount = defineCallable({
  schema: z.strictObject({}),
  async handleRequest(_data, auth) {
    const { uid } = await verifyCaller(auth);
    await getFirestore().recursiveDelete(getUserDocument(uid));
    await getGrantDocument(uid).delete();
    // Deleted last, so that the caller can retry after a partial failure.
    await getAuth().deleteUser(uid);
  },
});
