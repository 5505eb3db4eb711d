import { millisecondsInDay } from 'date-fns/constants';
import type { Subscription } from '../../src/domain/entitlement/entitlement';
import { buildSubscription } from '../../test/support/fixtures/subscriptions';
import type { DevContext, DevControl } from '../menu/devControl';

export function createSubscriptionControls({ platform, services }: DevContext): DevControl[] {
  const { billing, clock } = platform;

  /** Replaces the verified state directly, so no server is needed. */
  function setSubscription(subscription: Subscription | null) {
    billing.purchases = [];
    billing.isTrialEligible = subscription === null;
    return services.entitlement.saveSubscription(subscription);
  }

  function buildExpiringSubscription(remainingDays: number, overrides?: Partial<Subscription>) {
    const nowMs = clock.getNowMs();
    return buildSubscription(nowMs, { expiresAtMs: nowMs + remainingDays * millisecondsInDay, ...overrides });
  }

  function approvePendingPayment() {
    billing.addPurchase('fellmark_plus_monthly');
    billing.emitUpdate();
  }

  return [
    {
      label: 'Subscription',
      actions: {
        Free: () => setSubscription(null),
        Subscriber: () => setSubscription(buildExpiringSubscription(90)),
        Trial: () => setSubscription(buildExpiringSubscription(30, { trial: true })),
        Lapsed: () => setSubscription(buildExpiringSubscription(-5, { active: false })),
      },
    },
    {
      label: 'App store',
      actions: {
        Working: () => (billing.availability = 'available'),
        Down: () => (billing.availability = 'unavailable'),
        Slow: () => (billing.availability = 'unresponsive'),
      },
    },
    {
      label: 'Payment',
      actions: {
        Succeeds: () => (billing.paymentResult = 'purchased'),
        Fails: () => (billing.paymentResult = 'failed'),
        Cancelled: () => (billing.paymentResult = 'cancelled'),
        Pending: () => (billing.paymentResult = 'pending'),
        'Approve pending': approvePendingPayment,
        'Buy on another phone': () => billing.addPurchase('fellmark_plus_quarterly'),
      },
    },
  ];
}
