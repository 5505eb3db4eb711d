import { Button } from '../../../components/ui';
import { useNowMs } from '../../../hooks/useNowMs';

/** Gives the first email time to arrive, because a resend invalidates its code. */
const RESEND_DELAY_S = 30;

type Props = { sentAtMs: number; isBusy: boolean; onPress: () => void };

export function ResendButton({ sentAtMs, isBusy, onPress }: Props) {
  // The absolute value handles a system clock that was set back after `sentAtMs`.
  const elapsedS = Math.floor(Math.abs(useNowMs(1000) - sentAtMs) / 1000);
  const remainingS = RESEND_DELAY_S - elapsedS;
  return (
    <Button
      label={remainingS > 0 ? `Send a new code in ${remainingS} s` : 'Send a new code'}
      variant="outline"
      isCompact
      isDisabled={remainingS > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
