import {
  advanceFlashPhase,
  FIRST_FLASH_PHASE,
  type FlashFrame,
  getFlashFrame,
  getNextFrameDelayMs,
} from '../../domain/distress/flashPattern';
import type { Clock } from '../../platform/clock';
import type { Unsubscribe } from '../../platform/unsubscribe';

/** Plays the distress pattern from its first flash, and reports each frame until unsubscribed. */
export function startFlashTimer(clock: Clock, onFrame: (frame: FlashFrame) => void): Unsubscribe {
  const startMs = clock.getMonotonicMs();
  let phase = FIRST_FLASH_PHASE;
  let timer: ReturnType<typeof setTimeout>;

  function reportFrame(): void {
    const elapsedMs = Math.round(clock.getMonotonicMs() - startMs);
    phase = advanceFlashPhase(phase, elapsedMs);
    timer = setTimeout(reportFrame, getNextFrameDelayMs(phase, elapsedMs));
    onFrame(getFlashFrame(phase, elapsedMs));
  }

  reportFrame();
  return () => clearTimeout(timer);
}
