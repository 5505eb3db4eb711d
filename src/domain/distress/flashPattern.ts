// The distress pattern. Every time is monotonic, in milliseconds since the light source became ready.

export const FLASHES_PER_MINUTE = 6;
export const FLASH_PERIOD_MS = 60_000 / FLASHES_PER_MINUTE;
const FLASH_DURATION_MS = 1000;
/** Separates flashes that are catching up after a stall, so that they never form a burst. */
const MIN_DARK_DURATION_MS = 4000;

type FlashPhase = {
  isLit: boolean;
  /** The number of flashes that have started. */
  flashCount: number;
  endMs: number;
};

export const FIRST_FLASH_PHASE: FlashPhase = { isLit: true, flashCount: 1, endMs: FLASH_DURATION_MS };

/**
 * Returns the phase to show at `elapsedMs`. It advances by at most one phase a call, so a late call delays
 * a flash but never skips or shortens it. Flashes are due at multiples of the period, so delays do not add up.
 */
export function advanceFlashPhase(phase: FlashPhase, elapsedMs: number): FlashPhase {
  const { isLit, flashCount, endMs } = phase;
  if (elapsedMs < endMs) return phase;
  if (!isLit) return { isLit: true, flashCount: flashCount + 1, endMs: elapsedMs + FLASH_DURATION_MS };

  const nextFlashMs = Math.max(flashCount * FLASH_PERIOD_MS, elapsedMs + MIN_DARK_DURATION_MS);
  return { isLit: false, flashCount, endMs: nextFlashMs };
}

/** What the screen shows. `remainingS` is the rest of the phase, rounded up. */
export type FlashFrame = { isLit: boolean; flashCount: number; remainingS: number };

export function getFlashFrame({ isLit, flashCount, endMs }: FlashPhase, elapsedMs: number): FlashFrame {
  return { isLit, flashCount, remainingS: Math.ceil((endMs - elapsedMs) / 1000) };
}

/** Returns the time until the result of `getFlashFrame` changes. */
export function getNextFrameDelayMs({ endMs }: FlashPhase, elapsedMs: number): number {
  return (endMs - elapsedMs) % 1000 || 1000;
}
