import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { flushPromises } from '../../../test/support/flushPromises';
import { signIn } from '../../../test/support/services/account';
import { launchServices, returnToForeground } from '../../../test/support/services/lifecycle';

const DEVICE = { token: 'fake-push-token', model: 'Pixel 9', appVersion: '1.0.0' };

const listDevices = ({ backend }: FakePlatform) => [...backend.devicesByToken.values()];

async function launchRegistered() {
  const platform = createFakePlatform();
  const services = await launchServices(platform);
  await signIn(platform, services);
  await services.account.pushRegistration.setNotificationsOn(true);
  return { platform, account: services.account };
}

describe('the device record', () => {
  test('is not sent while notifications are off', async () => {
    const platform = createFakePlatform();
    await signIn(platform, await launchServices(platform));

    await returnToForeground(platform);

    expect(listDevices(platform)).toEqual([]);
  });

  test('is not sent while signed out', async () => {
    const platform = createFakePlatform();
    const { account } = await launchServices(platform);

    await account.pushRegistration.setNotificationsOn(true);

    expect(platform.backend.requests).toEqual([]);
  });

  test('is sent on signing in if notifications are already on', async () => {
    const platform = createFakePlatform();
    const services = await launchServices(platform);
    await services.account.pushRegistration.setNotificationsOn(true);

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
