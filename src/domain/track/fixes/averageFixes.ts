import { findMinItem } from '../../math';
import type { LocationFix } from '../locationFix';
import { getAltitudeDifferenceM, getStepLengthM, isWithinDistance } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from './fixValidity';

/** A higher value is not a measurement. */
const MAX_SPEED_MPS = 100;
/** An altitude with a worse accuracy, as from a receiver that has just started, would only invent ascent. */
const MAX_VERTICAL_ACCURACY_M = 50;

/** If the mean of a bin is farther than this from its last fix, one of its fixes is an outlier. */
const MAX_POSITION_SPREAD_M = 15;
const MAX_ALTITUDE_SPREAD_M = 4;

/** Returns the mean of `fixes`, rounded as it is stored, with the accuracies of `lastFix`. */
function getMeanPoint(fixes: readonly LocationFix[], lastFix: LocationFix): TrackPoint {
  const fixCount = fixes.length;
  let latSum = 0;
  let lonSum = 0;
  let altitudeSumM = 0;
  let altitudeCount = 0;
  let speedSumMps = 0;
  let speedCount = 0;
  // An interpreter runs an indexed loop much faster than for...of, and this one visits every fix.
  for (let index = 0; index < fixCount; index += 1) {
    const { lat, lon, altM, vAccM, speedMps } = fixes[index] ?? lastFix;
    latSum += lat;
    lonSum += lon;
    // Devices report a missing altitude as a negative vAccM, or as 0 for both altM and vAccM.
    const isTrusted =
      vAccM === null || (vAccM > 0 ? vAccM <= MAX_VERTICAL_ACCURACY_M : vAccM === 0 && altM !== 0);
    if (altM !== null && isTrusted) {
      altitudeSumM += altM;
      altitudeCount += 1;
    }
    if (speedMps !== null && speedMps >= 0) {
      speedSumMps += speedMps;
      speedCount += 1;
    }
  }
  const { vAccM } = lastFix;
  const middleMs = ((fixes[0] ?? lastFix).timestampMs + lastFix.timestampMs) / 2;
  // The mean of no values is NaN, which fails the range tests.
  const altM = altitudeSumM / altitudeCount;
  const speedMps = speedSumMps / speedCount;
  // `|| 0` replaces -0, which does not survive storage.
  return {
    timestampMs: Math.floor(middleMs / 1000) * 1000,
    lat: Math.round((latSum / fixCount) * 1e6) / 1e6 || 0,
    lon: Math.round((lonSum / fixCount) * 1e6) / 1e6 || 0,
    altM: altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? Math.round(altM * 100) / 100 || 0 : null,
    hAccM: Math.ceil(lastFix.hAccM) || 0,
    vAccM: vAccM !== null && vAccM > 0 && vAccM < Infinity ? Math.ceil(vAccM) : null,
    speedMps: speedMps <= MAX_SPEED_MPS ? Math.round(speedMps * 100) / 100 : null,
    sectionIndex: lastFix.sectionIndex ?? 0,
  };
}

function findNearestPoint(points: TrackPoint[], target: TrackPoint): TrackPoint {
  return findMinItem(
    points,
    (point) => getStepLengthM(point, target) + getAltitudeDifferenceM(point, target),
  );
}

export function roundFix(fix: LocationFix): TrackPoint {
  return getMeanPoint([fix], fix);
}

/** Returns the mean of a bin or, if an outlier has displaced the mean, the fix nearest to it. */
export function averageFixes(fixes: readonly LocationFix[], lastFix: LocationFix): TrackPoint {
  const meanPoint = getMeanPoint(fixes, lastFix);
  const hasOutlier =
    !isWithinDistance(meanPoint, lastFix, MAX_POSITION_SPREAD_M) ||
    getAltitudeDifferenceM(meanPoint, lastFix) > MAX_ALTITUDE_SPREAD_M;
  return hasOutlier ? findNearestPoint(fixes.map(roundFix), meanPoint) : meanPoint;
}
