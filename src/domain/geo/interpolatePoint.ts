import { interpolateValue } from '../math';
import type { RoutePoint } from '../track/trackTypes';
import { getAngleDifferenceDeg } from './angles';

/** Interpolates position and altitude. Across the antimeridian, `lon` passes ±180. */
export function interpolatePoint(start: RoutePoint, end: RoutePoint, fraction: number): RoutePoint {
  return {
    lat: interpolateValue(start.lat, end.lat, fraction),
    lon: start.lon + getAngleDifferenceDeg(start.lon, end.lon) * fraction,
    altM: start.altM === null || end.altM === null ? null : interpolateValue(start.altM, end.altM, fraction),
  };
}
