import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { signIn, TEST_EMAIL } from '../../../test/support/account';
import { launchServices } from '../../../test/support/launchServices';

const DEVICE = { token: 'fake-push-token', model: 'Pixel 9', appVersion: '1.0.0' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listDevices = ({ backend }: FakePlatform) => [...backend.devicesByToken.values()];

async function launchSignedIn() {
  const platform = createFakePlatform();
  platform.backend.grantExpiryMsByEmail.set(TEST_EMAIL, Date.parse('2027-06-30'));
  const services = await launchServices(platform);
  await signIn(platform, services);
  return { platform, services, account: services.account };
}

async function launchRegistered() {
  const app = await launchSignedIn();
  await app.account.pushRegistration.setNotificationsOn(true);
  return app;
}

async function returnToForeground({ lifecycle }: FakePlatform) {
  lifecycle.setState('background');
  lifecycle.setState('active');
  await flushPromises();
}

describe('the grant', () => {
  test('holds through an offline launch', async () => {
    const { platform } = await launchSignedIn();
    platform.network.isConnected = false;

    const { entitlement } = await launchServices(platform);

    expect(entitlement.store.getState().isSubscriber).toBe(true);
  });

  test('ends at the first launch after its revocation', async () => {
    const { platform } = await launchSignedIn();
    platform.backend.grantExpiryMsByEmail.clear();

    const { entitlement } = await launchServices(platform);

    expect(entitlement.store.getState().isSubscriber).toBe(false);
  });

  test('is extended on a return to the foreground', async () => {
    const { platform, services } = await launchSignedIn();
    platform.backend.grantExpiryMsByEmail.set(TEST_EMAIL, Date.parse('2027-12-31'));
    platform.clock.setNowMs(Date.parse('2027-07-10'));

    await returnToForeground(platform);

    expect(services.entitlement.store.getState().isSubscriber).toBe(true);
  });

  test('does not outlast a sign-out on a full disk', async () => {
    const { platform, account } = await launchSignedIn();
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
    await Promise.allSettled([account.signOut()]);

    const { entitlement } = await launchServices(platform);

    expect(entitlement.store.getState().isSubscriber).toBe(false);
  });

  test('ends on signing out, even with a refresh in flight', async () => {
    const { platform, services, account } = await launchSignedIn();
    const response = await platform.backend.refreshAccount();
    platform.backend.refreshAccount = () =>
      new Promise((resolve) => setTimeout(() => resolve(response), 1000));
    void account.refreshAccount();

    await account.signOut();
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.entitlement.store.getState().isSubscriber).toBe(false);
  });
});

describe('the session', () => {
  test('ends at launch when the server has ended it', async () => {
    const { platform } = await launchSignedIn();
    platform.backend.sessionEmail = null;

    const { account } = await launchServices(platform);

    expect(account.store.getState().email).toBeNull();
  });

  test('is discarded when the sign-in cannot be stored', async () => {
    const platform = createFakePlatform();
    const services = await launchServices(platform);
    platform.storage.failures.isWriteFailing = true;

    await Promise.allSettled([signIn(platform, services)]);
    await flushPromises();

    expect(platform.backend.sessionEmail).toBeNull();
  });

  test('is discarded when it starts after the timeout', async () => {
    const platform = createFakePlatform();
    const services = await launchServices(platform);
    const startSession = platform.backend.signIn;
    platform.backend.signIn = (token) =>
      new Promise((resolve) => setTimeout(() => resolve(startSession(token)), 20_000));

    await Promise.allSettled([signIn(platform, services), jest.advanceTimersByTimeAsync(21_000)]);

    expect(platform.backend.sessionEmail).toBeNull();
  });
});

describe('the device record', () => {
  test('is not sent while notifications are off', async () => {
    const { platform } = await launchSignedIn();

    await returnToForeground(platform);

    expect(listDevices(platform)).toEqual([]);
  });

  test('is deferred until sign-in', async () => {
    const platform = createFakePlatform();
    const services = await launchServices(platform);
    await services.account.pushRegistration.setNotificationsOn(true);
    expect(platform.backend.requests).toEqual([]);

    await signIn(platform, services);
    await flushPromises();

    expect(listDevices(platform)).toEqual([DEVICE]);
  });

  test('is not sent again while it is unchanged', async () => {
    const { platform } = await launchRegistered();

    await launchServices(platform);

    expect(platform.backend.requests.filter(({ name }) => name === 'registerDevice')).toHaveLength(1);
  });

  test('is replaced when the push token changes', async () => {
    const { platform } = await launchRegistered();
    platform.push.token = 'new-token';

    await launchServices(platform);

    expect(listDevices(platform)).toEqual([{ ...DEVICE, token: 'new-token' }]);
  });

  test('is updated after an app update', async () => {
    const { platform } = await launchRegistered();
    platform.device.appVersion = '1.1.0';

    await launchServices(platform);

    expect(listDevices(platform)).toEqual([{ ...DEVICE, appVersion: '1.1.0' }]);
  });

  test('is removed when notifications are turned off', async () => {
    const { platform, account } = await launchRegistered();

    await account.pushRegistration.setNotificationsOn(false);

    expect(listDevices(platform)).toEqual([]);
  });

  test('is removed when the permission is withdrawn', async () => {
    const { platform } = await launchRegistered();
    platform.push.permission = 'denied';

    await returnToForeground(platform);

    expect(listDevices(platform)).toEqual([]);
  });

  test('is removed on signing out', async () => {
    const { platform, account } = await launchRegistered();

    await account.signOut();
    await flushPromises();

    expect(listDevices(platform)).toEqual([]);
  });

  test('is removed, with the session, at the first online launch after an offline sign-out', async () => {
    const { platform, account } = await launchRegistered();
    platform.network.isConnected = false;
    await account.signOut();
    await flushPromises();
    platform.network.isConnected = true;

    await launchServices(platform);

    expect(listDevices(platform)).toEqual([]);
    expect(platform.backend.sessionEmail).toBeNull();
  });
});
