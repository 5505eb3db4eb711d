import { millisecondsInDay } from 'date-fns/constants';
import type { Subscription } from '../../src/domain/entitlement/entitlement';
import type { Platform } from '../../src/platform/platform';
import { createRecordStorage } from '../../src/storage/recordStorage';
import { createSubscriptionStorage } from '../../src/storage/singleRecordStorage';
import { buildStandInReceipt } from '../fakes/standInReceipt';

/** Builds a Quarterly subscription that was bought and verified at `nowMs`. */
export function buildSubscription(nowMs: number, overrides: Partial<Subscription> = {}): Subscription {
  const fields: Omit<Subscription, 'receipt'> = {
    productId: 'fellmark_plus_quarterly',
    active: true,
    trial: false,
    expiresAtMs: nowMs + 90 * millisecondsInDay,
    lastVerifiedMs: nowMs,
    ...overrides,
  };
  const { productId, trial, expiresAtMs } = fields;
  return { receipt: buildStandInReceipt({ productId, trial, expiresAt: expiresAtMs }), ...fields };
}

/** Stores a verified subscription. Call it before the app launches. */
export function grantSubscription(platform: Platform, overrides?: Partial<Subscription>): Promise<void> {
  const records = createRecordStorage(platform.storage, () => undefined);
  return createSubscriptionStorage(records).writeRecord(
    buildSubscription(platform.clock.getNowMs(), overrides),
  );
}
