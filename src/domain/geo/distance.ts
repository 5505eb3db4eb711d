// Great-circle geometry on a sphere, which is within 0.5% of the WGS84 ellipsoid.
import { normalizeDegrees, toDegrees, toRadians } from './angles';
import type { Coordinate } from './coordinate';

/** IUGG mean radius. */
const EARTH_RADIUS_M = 6_371_008.8;

export const METRES_PER_LAT_DEGREE = toRadians(EARTH_RADIUS_M);

export function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_LAT_DEGREE * Math.cos(toRadians(lat));
}

/** Returns the horizontal distance by the haversine formula. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const sinHalfLat = Math.sin((toLatRad - fromLatRad) / 2);
  const sinHalfLon = Math.sin(toRadians(to.lon - from.lon) / 2);
  const haversine =
    sinHalfLat * sinHalfLat + Math.cos(fromLatRad) * Math.cos(toLatRad) * sinHalfLon * sinHalfLon;
  // Rounding can push `haversine` above 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing from true north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const deltaLonRad = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}
