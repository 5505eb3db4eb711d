import { AppText, Notice } from '../../../components/ui';
import { useAppStoreName } from '../../../hooks/useAppStoreName';
import type { PurchaseOutcome } from '../../../services/purchases/purchaseService';

/** Explains an attempt that ended without a subscription; otherwise lists what stays free. */
export function PurchaseNote({ outcome }: { outcome: PurchaseOutcome | null }) {
  const appStoreName = useAppStoreName();
  switch (outcome) {
    case 'cancelled':
      return <Notice tone="accent" message="Cancelled. You haven’t been charged." />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          message="That didn’t go through. Check your signal and payment method, then retry."
        />
      );
    case 'inactive':
      return (
        <Notice
          tone="danger"
          message={`That purchase wasn’t accepted. If you were charged, tap Restore, or ask ${appStoreName} for a refund.`}
        />
      );
    default:
      return (
        <AppText variant="secondary" align="center">
          Tracking, grid reference, compass, first aid and every safety tool stay free.
        </AppText>
      );
  }
}
