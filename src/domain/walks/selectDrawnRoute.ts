import type { TrackVertex } from '../track/trackTypes';

/** On a diagram of the whole walk, this fraction of its length is about a pixel. */
const REDRAW_DISTANCE_RATIO = 1 / 500;
/** On a map that follows the walker, the position marker covers this much of the route. */
const MAX_REDRAW_DISTANCE_M = 30;

const getLengthM = (route: TrackVertex[]) => route.at(-1)?.distanceM ?? 0;

/**
 * Returns `drawnRoute` until `liveRoute` has grown by a visible amount. A longer route costs more to draw
 * and is redrawn less often, which keeps the cost for each fix flat.
 */
export function selectDrawnRoute(drawnRoute: TrackVertex[], liveRoute: TrackVertex[]): TrackVertex[] {
  const drawnLengthM = getLengthM(drawnRoute);
  const redrawDistanceM = Math.min(drawnLengthM * REDRAW_DISTANCE_RATIO, MAX_REDRAW_DISTANCE_M);
  return Math.abs(getLengthM(liveRoute) - drawnLengthM) >= redrawDistanceM ? liveRoute : drawnRoute;
}
