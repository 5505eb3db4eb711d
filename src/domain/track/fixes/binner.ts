import type { LocationFix } from '../locationFix';
import type { Stage } from '../stage';
import type { TrackPoint } from '../trackTypes';
import { averageFixes, roundFix } from './averageFixes';

const BIN_DURATION_MS = 5000;
/** An exact fix takes up its whole second, because stored times are whole seconds. */
const EXACT_BIN_DURATION_MS = 1000;

/** The filters buffer the start of a section until they have this many points to compare. */
export const INITIAL_POINT_COUNT = 3;

function getBinEndMs(timestampMs: number, durationMs: number): number {
  return (Math.floor(timestampMs / durationMs) + 1) * durationMs;
}

/**
 * Emits one point for each 5 s bin, so that the stats do not depend on the fix rate and stored points
 * pass through unchanged. A section's initial fixes, and a fix that follows 5 s without one, are emitted
 * exact and at once. A flush emits the last fix exact. A fix that is not later than the one before it is dropped.
 */
export function createBinner(next: Stage<TrackPoint>, lastPoint?: TrackPoint): Stage<LocationFix> {
  let latestMs = lastPoint?.timestampMs ?? -Infinity;
  let binEndMs = getBinEndMs(latestMs, BIN_DURATION_MS);
  let currentSectionIndex = lastPoint?.sectionIndex;
  let sectionBinCount = INITIAL_POINT_COUNT;
  /** null once the bin that ends at `binEndMs` has been emitted. */
  let binFixes: LocationFix[] | null = null;

  function startBin(fix: LocationFix) {
    const lastFix = binFixes?.[binFixes.length - 1];
    if (binFixes && lastFix) next.push(averageFixes(binFixes, lastFix));
    sectionBinCount += 1;
    const isExact = sectionBinCount <= INITIAL_POINT_COUNT || fix.timestampMs - latestMs >= BIN_DURATION_MS;
    binEndMs = getBinEndMs(fix.timestampMs, isExact ? EXACT_BIN_DURATION_MS : BIN_DURATION_MS);
    binFixes = isExact ? null : [fix];
    if (isExact) next.push(roundFix(fix));
  }

  function flush() {
    const lastFix = binFixes?.at(-1);
    if (lastFix) next.push(roundFix(lastFix));
    binFixes = null;
    next.flush();
  }

  function startSection(sectionIndex: number) {
    flush();
    currentSectionIndex = sectionIndex;
    sectionBinCount = 0;
    binEndMs = getBinEndMs(latestMs, EXACT_BIN_DURATION_MS);
  }

  return {
    push(fix) {
      const { timestampMs, sectionIndex = 0 } = fix;
      if (timestampMs <= latestMs) return;
      if (sectionIndex !== currentSectionIndex) startSection(sectionIndex);
      if (timestampMs < binEndMs) binFixes?.push(fix);
      else startBin(fix);
      latestMs = timestampMs;
    },
    flush,
  };
}
