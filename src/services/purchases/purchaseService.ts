import { Mutex } from 'async-mutex';
import { isVerificationDue, isVerified, selectSubscription } from '../../domain/entitlement/verification';
import type { ProductId } from '../../domain/server/purchaseContract';
import { subscribeToActivation } from '../../platform/appLifecycle';
import type { StoreProduct, StorePurchase } from '../../platform/billing';
import { rejectAfterTimeout } from '../async/rejectAfterTimeout';
import type { BaseDependencies } from '../baseDependencies';
import type { EntitlementService } from '../entitlementService';
import { createReceiptVerifier } from './receiptVerifier';

type Dependencies = BaseDependencies & { entitlement: EntitlementService };

/** 'unverified' means that a receipt exists and the server is unreachable. */
type VerificationOutcome = 'active' | 'inactive' | 'unverified';
export type RestoreOutcome = VerificationOutcome | 'cancelled' | 'failed';
export type PurchaseOutcome = RestoreOutcome | 'pending';

/** Takes store purchases through verification to the stored entitlement. */
export function createPurchaseService({ platform, records, entitlement }: Dependencies) {
  const { billing } = platform;
  const verifier = createReceiptVerifier({ platform, records });
  const mutex = new Mutex();

  // Only the store calls that show no sheet have a timeout; the others wait for the walker.
  const getPurchases = () => rejectAfterTimeout(billing.getPurchases());
  const finishPurchase = ({ id }: StorePurchase) => rejectAfterTimeout(billing.finishPurchase(id));

  /** Verifies `purchases` and the stored subscription, if active. With neither, it makes no request. */
  async function verifyPurchases(purchases: readonly StorePurchase[]): Promise<VerificationOutcome> {
    const storedSubscription = entitlement.store.getState().subscription;
    const receipts = purchases.map(({ receipt }) => receipt);
    if (storedSubscription?.active) receipts.push(storedSubscription.receipt);
    const resultsByToken = await verifier.verifyReceipts(receipts);

    const subscription = selectSubscription(storedSubscription, resultsByToken);
    const finishablePurchases = purchases.filter(
      ({ isFinished, receipt }) => !isFinished && isVerified(resultsByToken.get(receipt.token)),
    );
    try {
      if (subscription !== storedSubscription) await entitlement.saveSubscription(subscription);
      await Promise.all(finishablePurchases.map(finishPurchase));
    } catch {
      // The purchase stays unfinished, so the next synchronization repeats both steps.
    }

    if (entitlement.store.getState().accessSource === 'subscription') return 'active';
    return [...resultsByToken.values()].includes('unreachable') ? 'unverified' : 'inactive';
  }

  /** Rejects when the store cannot list its purchases, which differs from an empty list. */
  function verifyStorePurchases(): Promise<VerificationOutcome> {
    return mutex.runExclusive(async () => verifyPurchases(await getPurchases()));
  }

  /** Picks up unfinished purchases, renewals and refunds. Never rejects. */
  function synchronizePurchases({ isForced }: { isForced: boolean }): Promise<void> {
    return mutex.runExclusive(async () => {
      // The stored receipt can be verified even when the store on the phone fails.
      const purchases = await getPurchases().catch((): StorePurchase[] => []);
      const isDue =
        purchases.some(({ isFinished }) => !isFinished) ||
        isVerificationDue(entitlement.store.getState().subscription, platform.clock.getNowMs());
      if (isDue || isForced) await verifyPurchases(purchases);
    });
  }

  return {
    /** Synchronizes now, on each return to the foreground, and whenever the store reports a change. */
    async startMonitoring(): Promise<void> {
      billing.subscribe(() => void synchronizePurchases({ isForced: true }));
      subscribeToActivation(platform.lifecycle, () => void synchronizePurchases({ isForced: false }));
      await synchronizePurchases({ isForced: false });
    },

    /** Rejects when the store is unavailable. */
    getProducts(): Promise<StoreProduct[]> {
      return rejectAfterTimeout(billing.getProducts());
    },

    async purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
      try {
        const result = await billing.purchase(productId, await verifier.getInstallId());
        if (result.status !== 'purchased') return result.status;
        return await mutex.runExclusive(() => verifyPurchases([result.purchase]));
      } catch {
        return 'failed';
      }
    },

    retryVerification(): Promise<VerificationOutcome> {
      return verifyStorePurchases().catch(() => 'unverified');
    },

    async restorePurchases(): Promise<RestoreOutcome> {
      try {
        if ((await billing.restore()) === 'cancelled') return 'cancelled';
        return await verifyStorePurchases();
      } catch {
        return 'failed';
      }
    },
  };
}
