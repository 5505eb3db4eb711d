import { formatCount, formatDistance, formatShortDistance, type Units } from '../format';
import { getDirectionName } from '../geo/angles';
import type { Coordinate } from '../geo/coordinate';
import { getBearingDeg, getDistanceM } from '../geo/distance';
import type { TrackAnalysis } from '../track';
import { describeAscent } from '../walks/formatWalk';
import { MIN_WALK_COUNT, type Pace } from './pace';
import { getRouteAnalysis, type PlannedRoute } from './plannedRoute';
import { projectOntoRoute, type RouteIndex } from './routeIndex';

export const OFF_ROUTE_TITLE = 'You’re off your route';

const DIRECTIONS = 'north north-east east south-east south south-west west north-west'.split(' ');

/** Keeps GPS scatter from changing the text, which screen readers announce. */
const OFFSET_STEP_M = 10;

/** A smaller fraction of the distance without altitudes hardly changes the time. */
const MIN_REPORTED_FRACTION_WITHOUT_ALTITUDE = 0.05;

/** Formats as "16.6 km · 1,055 m of ascent". */
export function formatRouteStats(route: PlannedRoute, units: Units): string {
  const { stats } = getRouteAnalysis(route);
  return `${formatDistance(stats.distanceM, units)} · ${describeAscent(stats, units)}`;
}

/** Describes whether an estimate uses the walker's pace or TYPICAL_PACE. */
export function describePace({ walkCount }: Pace): string {
  return walkCount > 0
    ? `At your own pace, with your usual stops, from ${formatCount(walkCount, 'recent walk')}.`
    : `At a typical pace, with stops. After ${MIN_WALK_COUNT} hill walks, Fellmark uses yours.`;
}

/** Returns a warning if missing heights make the route's time too short, or else null. */
export function describeMissingHeights({ stats, distanceWithoutAltitudeM }: TrackAnalysis): string | null {
  if (stats.maxAltM === null)
    return 'This route has no heights, so its time leaves out the climb. Allow longer.';
  return distanceWithoutAltitudeM / stats.distanceM >= MIN_REPORTED_FRACTION_WITHOUT_ALTITUDE
    ? 'Part of this route has no heights, so its time leaves out that climb. Allow longer.'
    : null;
}

/** Formats as "The route is 180 m to the north-west." */
export function describeRouteOffset(index: RouteIndex, position: Coordinate, units: Units): string {
  const [nearest = position] = projectOntoRoute(index, position, 0);
  const offsetM = Math.round(getDistanceM(position, nearest) / OFFSET_STEP_M) * OFFSET_STEP_M;
  const direction = getDirectionName(getBearingDeg(position, nearest), DIRECTIONS);
  return `The route is ${formatShortDistance(offsetM, units)} to the ${direction}.`;
}
