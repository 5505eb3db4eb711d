import { formatDuration, formatStopwatch } from '../../../domain/format';
import { useNowMs } from '../../../hooks/useNowMs';
import type { Recording } from '../../../store/recordingStore';
import { Figure } from '../../ui';

/** The time since Start, pauses included. It owns its timer, so a tick renders nothing else. */
export function ElapsedClock({ recording: { walk, track, interruptedAtMs } }: { recording: Recording }) {
  const nowMs = useNowMs(1000);
  // totalS remains correct after the system clock is set back.
  const elapsedS = Math.max(((interruptedAtMs ?? nowMs) - walk.startedAtMs) / 1000, track.stats.totalS);
  return (
    <Figure
      role="timer"
      aria-label={`Elapsed: ${formatDuration(elapsedS)}`}
      value={formatStopwatch(elapsedS)}
      size="large"
    />
  );
}
