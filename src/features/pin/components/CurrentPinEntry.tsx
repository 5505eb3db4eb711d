import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../../domain/format';
import { MAX_PIN_ATTEMPT_COUNT } from '../../../domain/pin/pinRules';
import { useNowMs } from '../../../hooks/useNowMs';
import { useServices } from '../../../hooks/useServices';
import { PinEntry } from './PinEntry';

const COUNTDOWN_REFRESH_MS = 500;
const STORAGE_FAILURE_MESSAGE = 'Your PIN couldn’t be checked. Free some space on the phone and try again.';

function describeFailedAttempts(failureCount: number, waitMs: number): string | null {
  if (waitMs > 0) return `Too many wrong PINs. Try again in ${Math.ceil(waitMs / 1000)} s.`;
  if (failureCount === 0) return null;
  return `Wrong PIN. ${formatCount(MAX_PIN_ATTEMPT_COUNT - failureCount, 'try', 'tries')} left.`;
}

/** Asks for the stored PIN. The gate and the PIN settings share its attempt limit. */
export function CurrentPinEntry({ title, onAccepted }: { title: string; onAccepted?: () => void }) {
  const { pin: pinService, platform } = useServices();
  const { failedPins } = useStore(pinService.store, (state) => state.attempts);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  // Re-renders on each tick, so that `waitMs` counts down.
  useNowMs(COUNTDOWN_REFRESH_MS);
  const waitMs = pinService.getLockoutWaitMs();

  function announceRejection() {
    const { attempts } = pinService.store.getState();
    platform.haptics.playFeedback('warning');
    AccessibilityInfo.announceForAccessibility(
      describeFailedAttempts(attempts.failedPins, pinService.getLockoutWaitMs()) ?? '',
    );
  }

  async function submitPin(pin: string) {
    setHasStorageFailed(false);
    try {
      if (await pinService.verifyPin(pin)) onAccepted?.();
      else announceRejection();
    } catch {
      setHasStorageFailed(true);
    }
  }

  return (
    <PinEntry
      title={title}
      error={hasStorageFailed ? STORAGE_FAILURE_MESSAGE : describeFailedAttempts(failedPins, waitMs)}
      isDisabled={waitMs > 0}
      onSubmit={submitPin}
    />
  );
}
