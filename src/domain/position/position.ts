import { getGridReference } from '../geo/gridReference';
import { MAX_HORIZONTAL_ACCURACY_M } from '../track/fixes/fixValidity';
import type { LocationFix } from '../track/locationFix';

/** The best known fix, assessed at one moment. */
export type Position = {
  fix: LocationFix;
  /** Null outside Great Britain. */
  gridReference: string | null;
  ageS: number;
  isStale: boolean;
  isInaccurate: boolean;
  /** Neither stale nor inaccurate. */
  isReliable: boolean;
};

/** In this time a walker can leave the 100 m square that a six-figure reference names. */
const STALE_FIX_AGE_S = 60;

// The absolute value makes a fix stale after the clock is set back.
const getAgeS = (fix: LocationFix, nowMs: number) => Math.abs(nowMs - fix.timestampMs) / 1000;
const isFixStale = (fix: LocationFix, nowMs: number) => getAgeS(fix, nowMs) >= STALE_FIX_AGE_S;
const isFixInaccurate = (fix: LocationFix) => fix.hAccM > MAX_HORIZONTAL_ACCURACY_M;
const isFixReliable = (fix: LocationFix, nowMs: number) => !isFixStale(fix, nowMs) && !isFixInaccurate(fix);

export function assessFix(fix: LocationFix, nowMs: number): Position {
  return {
    fix,
    gridReference: getGridReference(fix),
    ageS: getAgeS(fix, nowMs),
    isStale: isFixStale(fix, nowMs),
    isInaccurate: isFixInaccurate(fix),
    isReliable: isFixReliable(fix, nowMs),
  };
}

/** Prefers the more recent fix, except that an inaccurate one does not replace a reliable one. */
export function selectBestFix(current: LocationFix | null, newFix: LocationFix, nowMs: number): LocationFix {
  // GPS time can be ahead of the phone's clock. Such a fix ages from its arrival.
  const candidate = { ...newFix, timestampMs: Math.min(newFix.timestampMs, nowMs) };
  if (current === null) return candidate;
  if (getAgeS(candidate, nowMs) > getAgeS(current, nowMs)) return current;
  return isFixReliable(current, nowMs) && isFixInaccurate(candidate) ? current : candidate;
}
