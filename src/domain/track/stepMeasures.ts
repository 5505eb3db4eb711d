import { RADIANS_PER_DEGREE } from '../geo/angles';
import type { Coordinate } from '../geo/coordinate';
import { getDistanceM, METRES_PER_LAT_DEGREE } from '../geo/distance';
import type { LocationFix } from './locationFix';

/** A fell runner's descent. */
export const MAX_SPEED_ON_FOOT_MPS = 6;

/** Up to this length in Britain, a plane is within 1 mm of the sphere. */
const MAX_PLANAR_LENGTH_M = 100;

/** Returns the same distance as getDistanceM, at a third of its cost for the short steps of a track. */
export function getStepLengthM(from: Coordinate, to: Coordinate): number {
  const northDeg = to.lat - from.lat;
  const eastDeg = (to.lon - from.lon) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const lengthM = Math.sqrt(northDeg * northDeg + eastDeg * eastDeg) * METRES_PER_LAT_DEGREE;
  return lengthM <= MAX_PLANAR_LENGTH_M ? lengthM : getDistanceM(from, to);
}

export function isWithinDistance(from: Coordinate, to: Coordinate, limitM: number): boolean {
  const latChangeDeg = to.lat - from.lat;
  const lonChangeDeg = to.lon - from.lon;
  const limitDeg = limitM / METRES_PER_LAT_DEGREE;
  // This upper bound needs no trigonometry and settles nearly every step.
  if (latChangeDeg * latChangeDeg + lonChangeDeg * lonChangeDeg <= limitDeg * limitDeg) return true;
  return getStepLengthM(from, to) <= limitM;
}

export function getElapsedS(from: LocationFix, to: LocationFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

/** Returns the absolute difference, or 0 if either altitude is missing. */
export function getAltitudeDifferenceM({ altM: fromM }: LocationFix, { altM: toM }: LocationFix): number {
  return fromM === null || toM === null ? 0 : Math.abs(toM - fromM);
}
