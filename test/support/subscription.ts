import { millisecondsInDay } from 'date-fns/constants';
import type { Subscription } from '../../src/domain/entitlement/entitlement';
import type { Platform } from '../../src/platform/platform';
import { writeSubscription } from '../../src/storage/entitlementStorage';
import { createRecordStorage } from '../../src/storage/recordStorage';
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
  return writeSubscription(records, buildSubscription(platform.clock.getNowMs(), overrides));
}
