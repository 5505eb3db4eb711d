import { getDistanceM } from '../geo/distance';
import type { GpxPoint } from './gpxTypes';

const ALTITUDE_TOLERANCE_M = 20;

/** Tests whether `neighbor` is more than 45° above or below `zeroPoint`. */
function isTooSteep(zeroPoint?: GpxPoint, neighbor?: GpxPoint): boolean {
  if (!zeroPoint || !neighbor) return false;
  return Math.abs(neighbor.altM ?? 0) > ALTITUDE_TOLERANCE_M + getDistanceM(zeroPoint, neighbor);
}

/**
 * Apps write 0 for an altitude that they do not have. Clears each run of zeros that cannot be sea level, because
 * it is all of `points` or is too steep a step from the altitude beside it.
 */
export function clearZeroAltitudes(points: GpxPoint[]): void {
  const measuredPoints = points.filter(({ altM }) => altM !== null);
  let pointBefore: GpxPoint | undefined;
  let zeroRun: GpxPoint[] = [];

  function closeRun(pointAfter?: GpxPoint): void {
    const isMissing =
      zeroRun.length === measuredPoints.length ||
      isTooSteep(zeroRun[0], pointBefore) ||
      isTooSteep(zeroRun.at(-1), pointAfter);
    if (isMissing) for (const point of zeroRun) point.altM = null;
    zeroRun = [];
  }

  for (const point of measuredPoints) {
    if (point.altM === 0) {
      zeroRun.push(point);
    } else {
      if (zeroRun.length > 0) closeRun(point);
      pointBefore = point;
    }
  }
  closeRun();
}
