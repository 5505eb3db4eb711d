import { useState } from 'react';
import { showToast } from '../components/ui';
import { useAppStoreName } from './useAppStoreName';
import { useServices } from './useServices';

function getOutcomeToasts(appStoreName: string) {
  return {
    active: { tone: 'success', message: 'Fellmark Plus is restored.' },
    inactive: {
      tone: 'info',
      message: `No subscription found. Check that ${appStoreName} is signed in to the account you paid with.`,
    },
    unverified: {
      tone: 'error',
      message: 'Your purchase couldn’t be confirmed. Check your connection and try again.',
    },
    failed: {
      tone: 'error',
      message: `Couldn’t reach ${appStoreName}. Check your connection and try again.`,
    },
  } as const;
}

/** Returns the Restore action, which reports its outcome in a toast. */
export function useRestorePurchases() {
  const { purchases } = useServices();
  const appStoreName = useAppStoreName();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const outcome = await purchases.restorePurchases();
    setIsRestoring(false);
    if (outcome !== 'cancelled') showToast(getOutcomeToasts(appStoreName)[outcome]);
  }

  return { isRestoring, restorePurchases };
}
