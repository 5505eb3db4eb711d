import {
  productIdSchema,
  type Receipt,
  verifiedPurchaseSchema,
  verifyPurchaseRequestSchema,
} from '../../../src/domain/server/purchaseContract';
import { defineCallable, RefusalError, type Secrets } from '../defineCallable';
import { getEntitlementDocument } from '../documents';
import type { StoreVerifier } from './storeVerifier';

type Options = {
  secrets: Secrets;
  /** Called during a request, because secrets have no value while the functions are being defined. */
  getVerifier: (store: Receipt['store']) => StoreVerifier;
};

export function defineVerifyPurchase({ secrets, getVerifier }: Options) {
  return defineCallable({
    schema: verifyPurchaseRequestSchema,
    secrets,
    async handleRequest({ installId, receipt }) {
      const verifyToken = getVerifier(receipt.store);
      const purchase = await verifyToken(receipt.token);
      if (!purchase || !productIdSchema.safeParse(purchase.productId).success) {
        throw new RefusalError('invalid-receipt');
      }
      const entitlement = verifiedPurchaseSchema.parse(purchase);
      // The store's proof moves the purchase to the latest install, so that Restore works after a reinstall.
      await getEntitlementDocument(purchase.purchaseId).set({ installId, ...entitlement });
      return entitlement;
    },
  });
}
