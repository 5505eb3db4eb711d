import { requireNativeModule } from 'expo';
import { PRODUCT_IDS } from '../../domain/server/purchaseContract';
import type { Billing, StoreProduct } from '../billing';

/** The JavaScript surface of modules/store-billing, which is the same in Swift and Kotlin. */
interface StoreBillingModule extends Omit<Billing, 'getProducts' | 'subscribe'> {
  getProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

const storeBilling = requireNativeModule<StoreBillingModule>('StoreBilling');

export const nativeBilling: Billing = {
  async getProducts() {
    // Neither store keeps the order of the request.
    const products = await storeBilling.getProducts(PRODUCT_IDS);
    return PRODUCT_IDS.flatMap((productId) => products.filter(({ id }) => id === productId));
  },
  purchase: (productId, installId) => storeBilling.purchase(productId, installId),
  getPurchases: () => storeBilling.getPurchases(),
  finishPurchase: (purchaseId) => storeBilling.finishPurchase(purchaseId),
  restore: () => storeBilling.restore(),
  openManage: () => storeBilling.openManage(),
  subscribe(listener) {
    const subscription = storeBilling.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
};
