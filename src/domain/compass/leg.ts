import { normalizeDegrees } from '../geo/angles';
import type { Coordinate } from '../geo/coordinate';
import { getBearingDeg, getDistanceM } from '../geo/distance';
import { getGridConvergenceDeg } from '../geo/nationalGrid';
import { MAX_HORIZONTAL_ACCURACY_M } from '../track/fixes/fixValidity';
import type { LocationFix } from '../track/locationFix';
import type { NorthReference } from './localField';

/** The straight line from the walker to a waypoint. */
export type Leg = {
  distanceM: number;
  /** Meaningful only while 'approaching'. */
  bearingDeg: number;
  /** 'uncertain' when the waypoint is within the error of an inaccurate fix, so it could lie in any direction. */
  status: 'approaching' | 'uncertain' | 'arrived';
};

const ARRIVAL_RADIUS_M = 15;
/** An arrival ends only this far outside its radius, so that GPS jitter does not toggle it. */
const ARRIVAL_HYSTERESIS_M = 15;

function getLegStatus(distanceM: number, hAccM: number, hasArrived: boolean): Leg['status'] {
  if (hAccM > MAX_HORIZONTAL_ACCURACY_M) return distanceM <= hAccM ? 'uncertain' : 'approaching';
  const radiusM = Math.max(ARRIVAL_RADIUS_M, hAccM) + (hasArrived ? ARRIVAL_HYSTERESIS_M : 0);
  return distanceM <= radiusM ? 'arrived' : 'approaching';
}

/** `northReference` is that of the displayed heading. `hasArrived` is whether the last status was 'arrived'. */
type LegOptions = { northReference: NorthReference; hasArrived: boolean };

export function getLeg(
  fix: LocationFix,
  waypoint: Coordinate,
  { northReference, hasArrived }: LegOptions,
): Leg {
  const distanceM = getDistanceM(fix, waypoint);
  const convergenceDeg = northReference === 'grid' ? getGridConvergenceDeg(fix) : 0;
  return {
    distanceM,
    bearingDeg: normalizeDegrees(getBearingDeg(fix, waypoint) - convergenceDeg),
    status: getLegStatus(distanceM, fix.hAccM, hasArrived),
  };
}
