export const PIN_LENGTH = { min: 4, max: 6 } as const;
export const MAX_PIN_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 60_000;

export type PinAttempts = { failedPins: number; lockUntilMs: number | null };

export const NO_FAILED_ATTEMPTS: PinAttempts = { failedPins: 0, lockUntilMs: null };

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= PIN_LENGTH.min && pin.length <= PIN_LENGTH.max;
}

export function startLockout(nowMs: number): PinAttempts {
  return { failedPins: 0, lockUntilMs: nowMs + LOCKOUT_DURATION_MS };
}

export function addFailedAttempt({ failedPins }: PinAttempts, nowMs: number): PinAttempts {
  return failedPins + 1 < MAX_PIN_ATTEMPT_COUNT
    ? { failedPins: failedPins + 1, lockUntilMs: null }
    : startLockout(nowMs);
}

/** Returns the wait by the wall clock. It exceeds LOCKOUT_DURATION_MS only if the clock was set back. */
export function getWallClockWaitMs({ lockUntilMs }: PinAttempts, nowMs: number): number {
  return lockUntilMs === null ? 0 : Math.max(0, lockUntilMs - nowMs);
}
