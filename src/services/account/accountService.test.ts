import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { flushPromises } from '../../../test/support/flushPromises';
import { signIn, TEST_EMAIL } from '../../../test/support/services/account';
import { launchServices, returnToForeground } from '../../../test/support/services/lifecycle';

async function launchSignedIn() {
  const platform = createFakePlatform();
  platform.backend.grantExpiryMsByEmail.set(TEST_EMAIL, Date.parse('2027-06-30'));
  const services = await launchServices(platform);
  await signIn(platform, services);
  return { platform, services, account: services.account };
}

describe('the grant', () => {
  test('persists through an offline launch', async () => {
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

  test('ends on signing out with a full disk', async () => {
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
