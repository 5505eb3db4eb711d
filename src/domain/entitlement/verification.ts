import { millisecondsInDay } from 'date-fns/constants';
import type { Subscription } from './entitlement';

/** How often an unexpired subscription is verified again, which detects a refund. */
const VERIFICATION_INTERVAL_MS = millisecondsInDay;

/** The server's response for one receipt. */
export type VerificationResult = Subscription | 'refused' | 'unreachable';

export function isVerified(result: VerificationResult | undefined): result is Subscription {
  return typeof result === 'object';
}

/** Returns false while `stored` is active, unexpired and recently verified. */
export function isVerificationDue(stored: Subscription | null, nowMs: number): boolean {
  if (!stored?.active) return true;
  // The absolute value covers a wall clock that has been set back.
  const ageMs = Math.abs(nowMs - stored.lastVerifiedMs);
  return nowMs >= stored.expiresAtMs || ageMs >= VERIFICATION_INTERVAL_MS;
}

/**
 * Returns the active subscription that expires last or, if none is active, the one that ended last.
 * Only the result for its own receipt can end `stored`, so a refused old receipt has no effect on it.
 */
export function selectSubscription(
  stored: Subscription | null,
  resultsByToken: ReadonlyMap<string, VerificationResult>,
): Subscription | null {
  const candidates = [...resultsByToken.values()].filter(isVerified);
  if (stored) {
    const result = resultsByToken.get(stored.receipt.token);
    if (!isVerified(result)) candidates.push(result === 'refused' ? { ...stored, active: false } : stored);
  }
  candidates.sort(
    (first, second) => Number(second.active) - Number(first.active) || second.expiresAtMs - first.expiresAtMs,
  );
  return candidates[0] ?? null;
}
