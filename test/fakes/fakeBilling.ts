import { addMonths } from 'date-fns/addMonths';
import { PRODUCT_IDS, type ProductId } from '../../src/domain/server/purchaseContract';
import type { PurchaseResult, StoreProduct, StorePurchase } from '../../src/platform/billing';
import type { Clock } from '../../src/platform/clock';
import { createEmitter } from './createEmitter';
import { buildStandInReceipt } from './standInReceipt';

const CATALOG = {
  fellmark_plus_monthly: { displayPrice: '£2.99', monthCount: 1 },
  fellmark_plus_quarterly: { displayPrice: '£6.99', monthCount: 3 },
};

/** Creates a store with fixed prices, whose account gets one free month on its first purchase. */
export function createFakeBilling(clock: Clock) {
  const updates = createEmitter<void>();

  async function waitForStore(): Promise<void> {
    if (billing.availability === 'unavailable') throw new Error('Simulated store outage');
    if (billing.availability === 'unresponsive') await new Promise(() => undefined);
  }

  const billing = {
    availability: 'available' as 'available' | 'unavailable' | 'unresponsive',
    /** How the payment sheet ends. */
    paymentResult: 'purchased' as PurchaseResult['status'] | 'failed',
    restoreResult: 'refreshed' as 'refreshed' | 'cancelled',
    isTrialEligible: true,
    purchases: [] as StorePurchase[],
    manageOpenCount: 0,

    /** Adds an unfinished purchase to the store account, without telling the app. */
    addPurchase(productId: ProductId): StorePurchase {
      const trial = billing.isTrialEligible;
      const expiresAt = addMonths(clock.getNowMs(), trial ? 1 : CATALOG[productId].monthCount).getTime();
      const receipt = buildStandInReceipt({ productId, trial, expiresAt });
      const purchase = { id: `${productId}/${expiresAt}`, receipt, isFinished: false };
      billing.purchases.push(purchase);
      billing.isTrialEligible = false;
      return purchase;
    },
    emitUpdate: updates.emit,

    async getProducts(): Promise<StoreProduct[]> {
      await waitForStore();
      const { isTrialEligible } = billing;
      return PRODUCT_IDS.map((id) => ({ id, displayPrice: CATALOG[id].displayPrice, isTrialEligible }));
    },
    async purchase(productId: ProductId): Promise<PurchaseResult> {
      await waitForStore();
      const status = billing.paymentResult;
      if (status === 'failed') throw new Error('Simulated payment failure');
      return status === 'purchased' ? { status, purchase: billing.addPurchase(productId) } : { status };
    },
    async getPurchases(): Promise<StorePurchase[]> {
      await waitForStore();
      return [...billing.purchases];
    },
    async finishPurchase(purchaseId: string): Promise<void> {
      await waitForStore();
      billing.purchases = billing.purchases.map((purchase) =>
        purchase.id === purchaseId ? { ...purchase, isFinished: true } : purchase,
      );
    },
    async restore(): Promise<'refreshed' | 'cancelled'> {
      await waitForStore();
      return billing.restoreResult;
    },
    async openManage(): Promise<void> {
      await waitForStore();
      billing.manageOpenCount += 1;
    },
    subscribe: updates.subscribe,
  };
  return billing;
}
