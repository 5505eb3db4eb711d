import * as z from 'zod/mini';
import {
  type Grant,
  grantSchema,
  type Subscription,
  subscriptionSchema,
} from '../domain/entitlement/entitlement';
import type { RecordFormat, RecordStorage } from './recordStorage';

const SUBSCRIPTION_KEY = 'entitlement/subscription';
const SUBSCRIPTION_FORMAT: RecordFormat<Subscription | null> = {
  version: 1,
  schema: z.nullable(subscriptionSchema),
};

const GRANT_KEY = 'entitlement/grant';
const GRANT_FORMAT: RecordFormat<Grant> = { version: 1, schema: grantSchema };

export function readSubscription(records: RecordStorage): Promise<Subscription | null> {
  return records.readRecord(SUBSCRIPTION_KEY, SUBSCRIPTION_FORMAT);
}

export function writeSubscription(records: RecordStorage, subscription: Subscription | null): Promise<void> {
  return records.writeRecord(SUBSCRIPTION_KEY, SUBSCRIPTION_FORMAT, subscription);
}

export function readGrant(records: RecordStorage): Promise<Grant | null> {
  return records.readRecord(GRANT_KEY, GRANT_FORMAT);
}

/** A null `grant` removes the record, which needs no free space. */
export function writeGrant(records: RecordStorage, grant: Grant | null): Promise<void> {
  return grant ? records.writeRecord(GRANT_KEY, GRANT_FORMAT, grant) : records.removeRecords([GRANT_KEY]);
}
