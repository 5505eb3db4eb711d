import { useState } from 'react';
import type { ProductId } from '../../domain/server/purchaseContract';
import { useServices } from '../../hooks/useServices';
import type { PurchaseOutcome } from '../../services/purchases/purchaseService';

/** Tracks one purchase from the payment sheet to its verification. */
export function useCheckout() {
  const { platform, purchases } = useServices();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function trackOutcome(request: Promise<PurchaseOutcome>): Promise<void> {
    setIsBusy(true);
    const nextOutcome = await request;
    if (nextOutcome === 'active') platform.haptics.playFeedback('success');
    setOutcome(nextOutcome);
    setIsBusy(false);
  }

  return {
    outcome,
    isBusy,
    purchaseProduct: (productId: ProductId) => trackOutcome(purchases.purchaseProduct(productId)),
    retryVerification: () => trackOutcome(purchases.retryVerification()),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
