import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createFakePlatform, type FakePlatform } from '../../test/fakes/createFakePlatform';
import { launchServices, returnToForeground } from '../../test/support/services/lifecycle';
import { grantSubscription } from '../../test/support/services/subscription';
import { TEST_START_MS } from '../../test/support/testTime';

const GRANT = { active: true, expiresAtMs: TEST_START_MS + millisecondsInDay };

let platform: FakePlatform;

beforeEach(() => {
  platform = createFakePlatform();
  platform.network.isConnected = false;
});

test('keeps access offline for 3 days after expiry', async () => {
  await grantSubscription(platform, { expiresAtMs: TEST_START_MS });
  platform.clock.shiftNowMs(3 * millisecondsInDay - 1);

  const { entitlement } = await launchServices(platform);

  expect(entitlement.store.getState().isSubscriber).toBe(true);
});

test('ends access within a minute while the app stays open', async () => {
  await grantSubscription(platform, { expiresAtMs: TEST_START_MS });
  platform.clock.shiftNowMs(3 * millisecondsInDay - 1);
  const { entitlement } = await launchServices(platform);

  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(entitlement.store.getState().isSubscriber).toBe(false);
});

test('ends access at once on a return to the foreground', async () => {
  await grantSubscription(platform, { expiresAtMs: TEST_START_MS });
  const { entitlement } = await launchServices(platform);
  platform.clock.shiftNowMs(3 * millisecondsInDay);

  platform.lifecycle.setState('active');

  expect(entitlement.store.getState().isSubscriber).toBe(false);
});

test('loads the grant when the subscription record is invalid', async () => {
  await (await launchServices(platform)).entitlement.saveGrant(GRANT);
  platform.storage.items.set('entitlement/subscription', '{');

  const { entitlement } = await launchServices(platform);

  expect(entitlement.store.getState()).toMatchObject({ status: 'failed', accessSource: 'grant' });
});

test('repeats a failed read on a return to the foreground', async () => {
  await grantSubscription(platform);
  platform.storage.failures.isReadFailing = true;
  const { entitlement } = await launchServices(platform);
  platform.storage.failures.isReadFailing = false;

  await returnToForeground(platform);

  expect(entitlement.store.getState()).toMatchObject({ status: 'ready', isSubscriber: true });
});
