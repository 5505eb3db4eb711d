import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod/mini';
import { APP_ID, type StoreSubscription, type StoreVerifier } from './storeVerifier';

/** Play's statuses for a token that is malformed or another app's, unknown, and long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const ACTIVE_STATES: readonly unknown[] = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];

const errorBodySchema = z.object({
  error: z.object({ code: z.number(), errors: z.optional(z.array(z.object({ reason: z.string() }))) }),
});
const apiErrorSchema = z.object({ response: z.object({ data: errorBodySchema }) });

function isInvalidTokenError(error: unknown): boolean {
  const apiError = apiErrorSchema.safeParse(error);
  if (!apiError.success) return false;
  const { code, errors = [] } = apiError.data.response.data.error;
  // 'applicationNotFound' is also a 404, but reports a fault in the Play Console setup.
  return (
    INVALID_TOKEN_STATUSES.includes(code) && errors.every(({ reason }) => reason !== 'applicationNotFound')
  );
}

function convertSubscription(
  token: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StoreSubscription | null {
  const { subscriptionState, lineItems } = subscription;
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new Error('subscriptionState is pending, so the purchase has no result yet');
  }
  const item = lineItems?.[0];
  if (!item?.productId || !item.expiryTime) return null;

  const expiresAt = Date.parse(item.expiryTime);
  const isCancelledButUnexpired =
    subscriptionState === 'SUBSCRIPTION_STATE_CANCELED' && Date.now() < expiresAt;
  return {
    purchaseId: token,
    productId: item.productId,
    active: ACTIVE_STATES.includes(subscriptionState) || isCancelledButUnexpired,
    trial: item.offerPhase?.freeTrial !== undefined,
    expiresAt,
  };
}

export function createGoogleVerifier(publisher: androidpublisher_v3.Androidpublisher): StoreVerifier {
  return async (token) => {
    try {
      const { data } = await publisher.purchases.subscriptionsv2.get({ packageName: APP_ID, token });
      return convertSubscription(token, data);
    } catch (error) {
      if (isInvalidTokenError(error)) return null;
      throw error;
    }
  };
}
