import { assessFix, type Position } from '../domain/position/position';
import type { LocationFix } from '../domain/track';
import { useNowMs } from './useNowMs';

const AGE_REFRESH_INTERVAL_MS = 5000;

/** Assesses `fix` at the current time, and re-renders the calling component as it ages. */
export function useAssessedFix(fix: LocationFix | null): Position | null {
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  return fix && assessFix(fix, nowMs);
}
