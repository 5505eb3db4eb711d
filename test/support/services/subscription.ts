import type { Subscription } from '../../../src/domain/entitlement/entitlement';
import type { Platform } from '../../../src/platform/platform';
import { createRecordStorage } from '../../../src/storage/recordStorage';
import { createSubscriptionStorage } from '../../../src/storage/singleRecordStorage';
import { buildSubscription } from '../fixtures/subscriptions';

/** Stores a verified subscription. Call it before the app launches. */
export function grantSubscription(platform: Platform, overrides?: Partial<Subscription>): Promise<void> {
  const records = createRecordStorage(platform.storage, () => undefined);
  return createSubscriptionStorage(records).writeRecord(
    buildSubscription(platform.clock.getNowMs(), overrides),
  );
}
