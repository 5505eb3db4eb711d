import { getAuth } from 'firebase-admin/auth';
import { grantTestAccess } from '../../dev/server/grantTestAccess';
import { setGrant } from '../../functions/src/account/grants';
import { hasAccount } from '../../functions/src/account/users';
import { getGrantDocument, getUserDocument } from '../../functions/src/documents';
import { generateEmail } from '../support/fixtures/emails';
import { postToFunction, signIn } from './support/emulatorClient';

const DEVICE = { token: 'fcm:APA91b/token', model: 'Pixel 9', appVersion: '1.0.0' };
const GRANT_END_MS = Date.parse('2099-06-30T23:59:59.999+01:00');

async function listDevices(uid: string) {
  const { docs } = await getUserDocument(uid).collection('devices').get();
  return docs.map((document) => document.data());
}

describe('operator grants', () => {
  test('grant-access gives a new account a claim that ends at British midnight', async () => {
    const email = generateEmail();

    await grantTestAccess(email.toUpperCase(), '2099-06-30');

    expect((await signIn(email)).account.grantExpiresAtMs).toBe(GRANT_END_MS);
  });

  test('a grant reaches a signed-in app on its next refresh', async () => {
    const { backend, email } = await signIn();

    await setGrant(email, GRANT_END_MS);

    expect((await backend.refreshAccount()).grantExpiresAtMs).toBe(GRANT_END_MS);
  });

  test('a revocation reaches a signed-in app on its next refresh', async () => {
    const email = generateEmail();
    await setGrant(email, GRANT_END_MS);
    const { backend } = await signIn(email);

    await setGrant(email, null);

    expect((await backend.refreshAccount()).grantExpiresAtMs).toBeNull();
  });
});

describe('device registration', () => {
  test('stores only the token, the model and the app version', async () => {
    const { backend, uid } = await signIn();

    await backend.registerDevice(DEVICE);

    expect(await listDevices(uid)).toEqual([DEVICE]);
  });

  test('keeps one record for each token', async () => {
    const { backend, uid } = await signIn();
    await backend.registerDevice(DEVICE);

    await backend.registerDevice({ ...DEVICE, appVersion: '1.1.0' });

    expect(await listDevices(uid)).toEqual([{ ...DEVICE, appVersion: '1.1.0' }]);
  });

  test.each([
    ['an extra field', { ...DEVICE, lat: 54.4 }],
    ['a token of 4,097 characters', { ...DEVICE, token: 'x'.repeat(4097) }],
    ['an empty model', { ...DEVICE, model: '' }],
  ])('refuses a record with %s', async (_description, data) => {
    const { idToken } = await signIn();

    expect((await postToFunction('registerDevice', data, idToken)).reason).toBe('invalid-request');
  });

  test('unregisters one device and keeps the others', async () => {
    const { backend, uid } = await signIn();
    await backend.registerDevice(DEVICE);
    await backend.registerDevice({ ...DEVICE, token: 'second' });

    await backend.unregisterDevice('second');

    expect(await listDevices(uid)).toEqual([DEVICE]);
  });

  test('does not unregister the device of another user', async () => {
    const owner = await signIn();
    await owner.backend.registerDevice(DEVICE);
    const otherUser = await signIn();

    await otherUser.backend.unregisterDevice(DEVICE.token);

    expect(await listDevices(owner.uid)).toEqual([DEVICE]);
  });
});

describe('deleteAccount', () => {
  test('removes the user, the devices and the grant', async () => {
    const { backend, email, uid } = await signIn();
    await setGrant(email, GRANT_END_MS);
    await backend.registerDevice(DEVICE);

    await backend.deleteAccount();

    expect(await hasAccount(uid)).toBe(false);
    expect(await listDevices(uid)).toEqual([]);
    expect((await getGrantDocument(uid).get()).exists).toBe(false);
  });
});

describe('sessions', () => {
  test('a refresh after signing out is refused', async () => {
    const { backend } = await signIn();

    await backend.signOut();

    await expect(backend.refreshAccount()).rejects.toMatchObject({ reason: 'signed-out' });
  });

  test('a refresh of a disabled account is refused', async () => {
    const { backend, uid } = await signIn();

    await getAuth().updateUser(uid, { disabled: true });

    await expect(backend.refreshAccount()).rejects.toMatchObject({ reason: 'signed-out' });
  });
});

describe.each([
  ['registerDevice', DEVICE],
  ['unregisterDevice', { token: DEVICE.token }],
  ['deleteAccount', {}],
])('the Bearer token of %s', (name, data) => {
  test('is required', async () => {
    expect((await postToFunction(name, data)).status).toBe(401);
  });

  test('must be an ID token', async () => {
    expect((await postToFunction(name, data, 'not-a-token')).status).toBe(401);
  });

  test('must belong to an account that still exists', async () => {
    const { backend, idToken } = await signIn();
    await backend.deleteAccount();

    expect((await postToFunction(name, data, idToken)).status).toBe(401);
  });
});
