import { millisecondsInDay } from 'date-fns/constants';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchServices, returnToForeground } from '../../../test/support/services/lifecycle';
import { TEST_START_MS } from '../../../test/support/testTime';
import type { Services } from '../createServices';

const MONTHLY = 'fellmark_plus_monthly';

let platform: FakePlatform;
let services: Services;

beforeEach(async () => {
  platform = createFakePlatform();
  services = await launchServices(platform);
});

const getEntitlementState = () => services.entitlement.store.getState();

async function returnToForegroundAfterDays(elapsedDays: number): Promise<void> {
  platform.clock.shiftNowMs(elapsedDays * millisecondsInDay);
  await returnToForeground(platform);
}

describe('a free walker', () => {
  test('makes no request at launch, on foregrounding or on Restore', async () => {
    await returnToForegroundAfterDays(2);
    await services.purchases.restorePurchases();

    expect(platform.backend.requests).toEqual([]);
  });

  test('has no install ID', () => {
    expect(platform.storage.items.has('installId')).toBe(false);
  });
});

describe('a purchase', () => {
  test('sends the server only the receipt and the install ID that the store received', async () => {
    const purchaseSpy = jest.spyOn(services.platform.billing, 'purchase');

    await services.purchases.purchaseProduct(MONTHLY);

    const data = {
      installId: purchaseSpy.mock.calls[0]![1],
      receipt: platform.billing.purchases[0]!.receipt,
    };
    expect(platform.backend.requests).toEqual([{ name: 'verifyPurchase', data }]);
  });

  test('is finished once verified', async () => {
    expect(await services.purchases.purchaseProduct(MONTHLY)).toBe('active');
    expect(platform.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('is not finished when refused', async () => {
    platform.backend.verifyReceipt = () => null;

    expect(await services.purchases.purchaseProduct(MONTHLY)).toBe('inactive');
    expect(platform.billing.purchases).toMatchObject([{ isFinished: false }]);
  });

  test('is not finished when the server does not answer in 15 s', async () => {
    platform.backend.availability = 'unresponsive';

    const outcome = services.purchases.purchaseProduct(MONTHLY);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toBe('unverified');
    expect(platform.billing.purchases).toMatchObject([{ isFinished: false }]);
  });

  test('made during a server outage gives access at the next launch', async () => {
    platform.backend.availability = 'unavailable';
    await services.purchases.purchaseProduct(MONTHLY);
    platform.backend.availability = 'available';

    services = await launchServices(platform);

    expect(getEntitlementState().isSubscriber).toBe(true);
  });

  test('is finished on foregrounding after the store failed to finish it', async () => {
    jest.spyOn(platform.billing, 'finishPurchase').mockRejectedValueOnce(new Error('Disconnected'));
    await services.purchases.purchaseProduct(MONTHLY);

    await returnToForeground(platform);

    expect(platform.billing.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('stays unverified when the store fails during a retry', async () => {
    platform.backend.availability = 'unavailable';
    await services.purchases.purchaseProduct(MONTHLY);
    platform.billing.availability = 'unavailable';

    expect(await services.purchases.retryVerification()).toBe('unverified');
  });

  test('gives access when storage is full', async () => {
    platform.storage.failures.isWriteFailing = true;

    expect(await services.purchases.purchaseProduct(MONTHLY)).toBe('active');
  });
});

describe('a verified trial', () => {
  beforeEach(() => services.purchases.purchaseProduct(MONTHLY));

  test('is not verified again within a day', async () => {
    await returnToForegroundAfterDays(0.9);

    expect(platform.backend.requests).toHaveLength(1);
  });

  test('is verified again with the same install ID at a launch a day later', async () => {
    const [firstRequest] = platform.backend.requests;
    platform.clock.shiftNowMs(millisecondsInDay);

    await launchServices(platform);

    expect(platform.backend.requests).toEqual([firstRequest, firstRequest]);
  });

  test('renews through a new transaction, as on the App Store', async () => {
    platform.clock.shiftNowMs(31 * millisecondsInDay);
    platform.billing.addPurchase(MONTHLY);

    platform.billing.emitUpdate();
    await flushPromises();

    const expiresAtMs = Date.parse('2027-03-09T09:00:00Z');
    expect(getEntitlementState().subscription).toMatchObject({ active: true, trial: false, expiresAtMs });
  });

  test('renews under the same token, as on Google Play', async () => {
    const expiresAt = Date.parse('2027-03-09T09:00:00Z');
    platform.backend.verifyReceipt = () => ({ productId: MONTHLY, active: true, trial: false, expiresAt });

    await returnToForegroundAfterDays(31);

    expect(getEntitlementState().subscription).toMatchObject({ active: true, expiresAtMs: expiresAt });
  });

  test('ends without the offline grace period when the server confirms its expiry', async () => {
    await returnToForegroundAfterDays(32);

    expect(getEntitlementState().isSubscriber).toBe(false);
  });

  test('ends after a refund, although the store no longer lists it', async () => {
    const refund = { productId: MONTHLY, active: false, trial: true, expiresAt: TEST_START_MS } as const;
    platform.billing.purchases = [];
    platform.backend.verifyReceipt = () => refund;

    await returnToForegroundAfterDays(1);

    expect(getEntitlementState().isSubscriber).toBe(false);
  });

  test('causes no more requests once it has ended', async () => {
    platform.billing.purchases = [];
    await returnToForegroundAfterDays(32);
    platform.backend.requests = [];

    await returnToForegroundAfterDays(1);

    expect(platform.backend.requests).toEqual([]);
  });

  test('stays active after the refusal of an old receipt', async () => {
    platform.billing.purchases.push({
      id: 'old',
      receipt: { store: 'google', token: 'old' },
      isFinished: true,
    });

    expect(await services.purchases.restorePurchases()).toBe('active');
  });

  test('stays active during an outage of both the store and the server', async () => {
    platform.billing.availability = 'unavailable';
    platform.backend.availability = 'unavailable';

    await returnToForegroundAfterDays(2);

    expect(getEntitlementState().isSubscriber).toBe(true);
  });

  test('returns at the first launch after a reinstall', async () => {
    platform.storage.items.clear();

    services = await launchServices(platform);

    expect(getEntitlementState().isSubscriber).toBe(true);
  });
});
