import type { ProductId, Receipt } from '../domain/server/purchaseContract';
import type { Unsubscribe } from './unsubscribe';

export type StoreProduct = {
  id: ProductId;
  /** The recurring price, formatted by the store in its own currency and locale. */
  displayPrice: string;
  /** Whether this store account would get the first month free. */
  isTrialEligible: boolean;
};

export type StorePurchase = {
  /** StoreKit's transaction ID, or Play's purchase token. */
  id: string;
  receipt: Receipt;
  isFinished: boolean;
};

/** A 'pending' purchase awaits approval or payment; `subscribe` reports its completion. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** The App Store or Google Play. Each promise rejects when the store is unavailable or fails. */
export interface Billing {
  /** Omits a product that the store does not offer. */
  getProducts(): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet, and attaches `installId`, a UUID, to the purchase. */
  purchase(productId: ProductId, installId: string): Promise<PurchaseResult>;
  /** Lists the paid purchases that are current or unfinished, from the store's cache on the phone. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Confirms delivery. Play refunds a purchase that stays unfinished for three days. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** Refreshes the list behind getPurchases. The App Store asks for the account's password first. */
  restore(): Promise<'refreshed' | 'cancelled'>;
  /** Opens the store's subscription settings. */
  openManage(): Promise<void>;
  /** Calls `listener` when a purchase changes outside `purchase`: an approval, a renewal or a refund. */
  subscribe(listener: () => void): Unsubscribe;
}
