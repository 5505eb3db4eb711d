// Runs the SDK's React Native build against a stubbed fetch. test/emulator/ runs the client against the functions.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackendRefusalError } from '../../backend';
import { getProductionBackend } from './productionBackend';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const DEVICE = { token: 'push-token', model: 'Pixel 9', appVersion: '1.0.0' };
const CLAIMS = { email: 'sam@example.com', grantExpiresAtMs: 1_800_000_000_000 };
const ID_TOKEN = `header.${btoa(JSON.stringify({ ...CLAIMS, auth_time: 1, iat: 1, exp: 3601 }))}.signature`;

/** Answers the sign-in, account lookup, token refresh and callable endpoints alike. */
const SUCCESS_BODY = {
  idToken: ID_TOKEN,
  refreshToken: 'refresh-token',
  users: [{ localId: 'uid' }],
  access_token: ID_TOKEN,
  refresh_token: 'refresh-token',
  expires_in: '3600',
  result: null,
};

const fetchResponse = jest.fn();

function respondWith(status: number, body: unknown) {
  fetchResponse.mockResolvedValue({ status, ok: status === 200, json: async () => body });
}

beforeAll(() => {
  globalThis.fetch = fetchResponse;
});

test('names the missing configuration in an error that is not a refusal', () => {
  expect(getProductionBackend).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
  expect(getProductionBackend).not.toThrow(BackendRefusalError);
});

describe('with configuration', () => {
  beforeEach(async () => {
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-project';
    process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
    respondWith(200, SUCCESS_BODY);
    await getProductionBackend().signOut();
  });

  test('reads the address and the grant from the ID token', async () => {
    expect(await getProductionBackend().signIn('custom-token')).toEqual(CLAIMS);
  });

  test('persists the session in AsyncStorage', async () => {
    await getProductionBackend().signIn('custom-token');

    expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('firebase:authUser')]);
  });

  test('sends registerDevice to London with the ID token as Bearer', async () => {
    await getProductionBackend().signIn('custom-token');

    await getProductionBackend().registerDevice(DEVICE);

    expect(fetchResponse.mock.lastCall).toMatchObject([
      'https://europe-west2-demo-project.cloudfunctions.net/registerDevice',
      { headers: { Authorization: `Bearer ${ID_TOKEN}` }, body: JSON.stringify({ data: DEVICE }) },
    ]);
  });

  test('reports a failed token refresh as unreachable, not as signed out', async () => {
    await getProductionBackend().signIn('custom-token');
    fetchResponse.mockRejectedValue(new TypeError('Network request failed'));

    await expect(getProductionBackend().registerDevice(DEVICE)).rejects.toMatchObject({
      code: 'auth/network-request-failed',
    });
  });

  test('reports a deleted account as signed out', async () => {
    await getProductionBackend().signIn('custom-token');
    respondWith(400, { error: { message: 'USER_NOT_FOUND' } });

    await expect(getProductionBackend().refreshAccount()).rejects.toMatchObject({ reason: 'signed-out' });
  });

  test('reports a response with a reason as a refusal', async () => {
    respondWith(403, { error: { status: 'PERMISSION_DENIED', details: { reason: 'wrong-code' } } });

    await expect(getProductionBackend().verifyCode(CLAIMS.email, '000000')).rejects.toMatchObject({
      reason: 'wrong-code',
    });
  });

  test.each([401, 403, 404, 503])('does not report a bare HTTP %i as a refusal', async (status) => {
    respondWith(status, null);

    await expect(getProductionBackend().requestCode(CLAIMS.email)).rejects.not.toBeInstanceOf(
      BackendRefusalError,
    );
  });

  test('does not report being offline as a refusal', async () => {
    fetchResponse.mockRejectedValue(new TypeError('Network request failed'));

    await expect(getProductionBackend().requestCode(CLAIMS.email)).rejects.toMatchObject({
      code: 'functions/internal',
    });
  });
});
