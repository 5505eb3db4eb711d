import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod/mini';
import { productIdSchema, receiptSchema } from '../server/purchaseContract';

/** How long access outlasts its expiry while verification is unreachable. */
export const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

export const grantSchema = z.object({ active: z.boolean(), expiresAtMs: z.number() });

export const subscriptionSchema = z.object({
  productId: productIdSchema,
  active: z.boolean(),
  trial: z.boolean(),
  expiresAtMs: z.number(),
  lastVerifiedMs: z.number(),
  /** Kept because the stores stop listing a purchase once it is refunded or expired. */
  receipt: receiptSchema,
});

/** The last verified state of access that the operator granted to the signed-in address. */
export type Grant = z.infer<typeof grantSchema>;

/** The last verified state of a store subscription. */
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The two independent sources of access to subscriber features. */
export type Entitlements = { subscription: Subscription | null; grant: Grant | null };

export type AccessSource = keyof Entitlements;

function isEntitlementValid(entitlement: Grant | Subscription | null, nowMs: number): boolean {
  return entitlement !== null && entitlement.active && nowMs < entitlement.expiresAtMs + OFFLINE_GRACE_MS;
}

/** Returns the entitlement that unlocks subscriber features at `nowMs`, or null for a free walker. */
export function getAccessSource({ subscription, grant }: Entitlements, nowMs: number): AccessSource | null {
  if (isEntitlementValid(subscription, nowMs)) return 'subscription';
  return isEntitlementValid(grant, nowMs) ? 'grant' : null;
}
