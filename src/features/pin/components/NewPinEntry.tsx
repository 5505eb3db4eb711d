import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { PinEntry } from './PinEntry';

const MISMATCH_MESSAGE = 'Those PINs didn’t match. Choose it again.';

/** Asks for a new PIN twice, and restarts when the two differ. */
export function NewPinEntry({ onConfirmed }: { onConfirmed: (pin: string) => void }) {
  const { haptics } = useServices().platform;
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatched, setHasMismatched] = useState(false);

  function confirmPin(pin: string) {
    if (pin === firstPin) {
      onConfirmed(pin);
      return;
    }
    haptics.playFeedback('warning');
    AccessibilityInfo.announceForAccessibility(MISMATCH_MESSAGE);
    setHasMismatched(true);
    setFirstPin(null);
  }

  return firstPin === null ? (
    <PinEntry
      title="Choose a PIN"
      hint={'4 to 6 digits.\nA forgotten PIN cannot be recovered.'}
      error={hasMismatched ? MISMATCH_MESSAGE : null}
      onSubmit={setFirstPin}
    />
  ) : (
    <PinEntry title="Enter it again" hint="Just to be sure." onSubmit={confirmPin} />
  );
}
