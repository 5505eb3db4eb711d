import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import * as adminApp from 'firebase-admin/app';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/server/devServerSettings';
import { readMailedCode } from '../../../dev/server/mailServer';
import { FUNCTIONS_REGION } from '../../../src/domain/server/callableContract';
import { createFirebaseClient } from '../../../src/platform/native/firebase/firebaseClient';
import { generateEmail } from '../../support/generateEmail';

const admin = adminApp.initializeApp({ projectId: PROJECT_ID });

afterAll(() => Promise.all([adminApp.deleteApp(admin), ...getApps().map(deleteApp)]));

/** Connects the app's own Firebase adapter to the emulators, as a newly installed app. */
export function connectClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'unused' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);
  return { auth, backend: createFirebaseClient(auth, functions) };
}

export async function requestCode(email = generateEmail()) {
  const client = connectClient();
  await client.backend.requestCode(email);
  return { ...client, email, code: await readMailedCode(email) };
}

export async function signIn(email = generateEmail()) {
  const { auth, backend, code } = await requestCode(email);
  const account = await backend.signIn(await backend.verifyCode(email, code));
  const user = auth.currentUser!;
  return { backend, email, account, uid: user.uid, idToken: await user.getIdToken() };
}

/** Calls a function over plain HTTP, with data and a token that the adapter would never send. */
export async function postToFunction(name: string, data: unknown, idToken?: string) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
      body: JSON.stringify({ data }),
    },
  );
  const body: { error?: { details?: { reason: string } } } = await response.json();
  return { status: response.status, body, reason: body.error?.details?.reason };
}
