import type { LocationFix } from '../locationFix';
import type { Stage } from '../stage';
import type { TrackPoint } from '../trackTypes';

const BIN_DURATION_MS = 5000;
/** Larger reported values are not measurements. */
const MAX_SPEED_MPS = 100;
const MAX_VERTICAL_ACCURACY_M = 1000;

const floorToSecondMs = (timestampMs: number) => Math.floor(timestampMs / 1000) * 1000;

/** Adding 0 turns -0, which does not survive storage, into 0. */
const roundToScale = (value: number, scale: number) => Math.round(value * scale) / scale + 0;

/** Averages `fixes` and rounds the result as it is stored. The accuracies are those of `lastFix`. */
function averageFixes(fixes: readonly LocationFix[], lastFix: LocationFix): TrackPoint {
  let timestampSumMs = 0;
  let latSum = 0;
  let lonSum = 0;
  let altitudeSumM = 0;
  let altitudeCount = 0;
  let speedSumMps = 0;
  let speedCount = 0;
  for (const { timestampMs, lat, lon, altM, speedMps } of fixes) {
    timestampSumMs += timestampMs;
    latSum += lat;
    lonSum += lon;
    if (altM !== null) {
      altitudeSumM += altM;
      altitudeCount += 1;
    }
    if (speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS) {
      speedSumMps += speedMps;
      speedCount += 1;
    }
  }
  const { vAccM } = lastFix;
  const meanLon = lonSum / fixes.length;
  const crossesAntimeridian = Math.abs(meanLon - lastFix.lon) > 1;
  return {
    timestampMs: floorToSecondMs(timestampSumMs / fixes.length),
    lat: roundToScale(latSum / fixes.length, 1e6),
    lon: roundToScale(crossesAntimeridian ? lastFix.lon : meanLon, 1e6),
    altM: altitudeCount > 0 ? roundToScale(altitudeSumM / altitudeCount, 10) : null,
    hAccM: Math.ceil(lastFix.hAccM),
    vAccM: vAccM !== null && vAccM > 0 && vAccM <= MAX_VERTICAL_ACCURACY_M ? Math.ceil(vAccM) : null,
    speedMps: speedCount > 0 ? roundToScale(speedSumMps / speedCount, 100) : null,
    sectionIndex: lastFix.sectionIndex ?? 0,
  };
}

/** The first bin of a section ends with the second of its first fix; 5 s bins follow it. */
function getBinEndMs(sectionStartMs: number, timestampMs: number): number {
  const firstBinEndMs = floorToSecondMs(sectionStartMs) + 1000;
  return firstBinEndMs + (Math.floor((timestampMs - firstBinEndMs) / BIN_DURATION_MS) + 1) * BIN_DURATION_MS;
}

/**
 * Emits one point for each 5 s bin, so that the figures do not depend on the fix rate and stored points
 * pass through unchanged. The first and the last fix of a section are kept exact.
 */
export function createBinner(
  next: Stage<TrackPoint>,
  storedPoints: readonly TrackPoint[],
): Stage<LocationFix> {
  let lastPoint = storedPoints.at(-1);
  let sectionStart = storedPoints.find((point) => point.sectionIndex === lastPoint?.sectionIndex);
  let binEndMs = sectionStart && lastPoint ? getBinEndMs(sectionStart.timestampMs, lastPoint.timestampMs) : 0;
  let binFixes: LocationFix[] = [];

  function emitPoint(fixes: readonly LocationFix[]) {
    const lastFix = fixes[fixes.length - 1];
    if (!lastFix) return;
    lastPoint = averageFixes(fixes, lastFix);
    next.push(lastPoint);
  }

  function startSection(fix: LocationFix) {
    if (lastPoint && floorToSecondMs(fix.timestampMs) <= lastPoint.timestampMs) return;
    emitPoint([fix]);
    sectionStart = lastPoint;
    binEndMs = getBinEndMs(fix.timestampMs, fix.timestampMs);
  }

  return {
    push(fix) {
      if (binFixes.length > 0 && fix.timestampMs < binEndMs) {
        binFixes.push(fix);
      } else if (sectionStart?.sectionIndex !== (fix.sectionIndex ?? 0)) {
        startSection(fix);
      } else if (fix.timestampMs >= binEndMs) {
        emitPoint(binFixes);
        binFixes = [fix];
        binEndMs = getBinEndMs(sectionStart.timestampMs, fix.timestampMs);
      }
    },
    flush() {
      emitPoint(binFixes.slice(-1));
      binFixes = [];
      next.flush();
    },
  };
}
