import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import * as adminApp from 'firebase-admin/app';
import { connectToEmulators } from '../../../dev/server/connectToEmulators';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/server/devServerSettings';
import { readMailedCode } from '../../../dev/server/mailServer';
import { FUNCTIONS_REGION } from '../../../src/domain/server/callableContract';
import { generateEmail } from '../../support/fixtures/emails';

const admin = adminApp.initializeApp({ projectId: PROJECT_ID });

afterAll(() => Promise.all([adminApp.deleteApp(admin), ...getApps().map(deleteApp)]));

/** Connects as a newly installed app, with no session. */
export function connectClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'unused' }, randomUUID());
  const auth = getAuth(app);
  return { auth, backend: connectToEmulators(auth, LOOPBACK_HOST) };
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
