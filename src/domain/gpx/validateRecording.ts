import { getDistanceM } from '../geo/distance';
import { sumValues } from '../math';
import type { LocationFix } from '../track';
import { getElapsedS } from '../track/stepMeasures';
import { GpxError } from './gpxError';
import type { Gpx } from './gpxTypes';

const MAX_WAYPOINT_COUNT = 1000;

const INITIAL_STEP_COUNT = 10;
const IMPOSSIBLE_SPEED_MPS = 50;

/** Garmin Connect gives a planned course times that start milliseconds apart, at hundreds of metres a second. */
function hasSyntheticTimes(fixes: LocationFix[]): boolean {
  const impossibleSteps = fixes.slice(0, INITIAL_STEP_COUNT).filter((from, index) => {
    const to = fixes[index + 1];
    return to && getDistanceM(from, to) > IMPOSSIBLE_SPEED_MPS * Math.abs(getElapsedS(from, to));
  });
  return impossibleSteps.length > INITIAL_STEP_COUNT / 2;
}

/** Throws a GpxError unless `gpx`, whose timed track points are `fixes`, can be imported as a walk. */
export function validateRecording({ segments, trackSegments, waypoints }: Gpx, fixes: LocationFix[]): void {
  if (segments.length === 0) throw new GpxError({ code: 'noSegments', waypointCount: waypoints.length });

  const trackPointCount = sumValues(trackSegments.map((segment) => segment.length));
  // A few timed points in a drawn route would give a walk that is a fragment of it.
  const isMostlyTimed = fixes.length > trackPointCount / 2;
  if (!isMostlyTimed || hasSyntheticTimes(fixes)) throw new GpxError({ code: 'noTimes' });

  if (waypoints.length > MAX_WAYPOINT_COUNT) {
    throw new GpxError({ code: 'tooManyWaypoints', maxWaypointCount: MAX_WAYPOINT_COUNT });
  }
}
