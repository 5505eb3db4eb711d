import * as z from 'zod/mini';
import { coordinateSchema } from '../geo/coordinate';
import { getDistanceM } from '../geo/distance';
import { isFixUsable, type LocationFix } from '../track';
import { type Projection, projectOntoRoute, type RouteIndex } from './routeIndex';
import {
  advanceCandidates,
  candidateSchema,
  createCandidates,
  getRemainingDistanceM,
  type RoutePosition,
} from './routeMatch';

export const OFF_ROUTE_OFFSET_M = 100;
const ON_ROUTE_OFFSET_M = 50;
/** Leaving and rejoining must last this long, so that one outlier fix changes nothing. */
const DEBOUNCE_MS = 10_000;
/** A shorter step shows GPS scatter rather than a direction. */
const MIN_STEP_M = 25;
const FINISH_DISTANCE_M = 75;

export const routeProgressSchema = z.object({
  status: z.enum(['approaching', 'onRoute', 'offRoute', 'finished']),
  /** The time of the first of the consecutive fixes that contradict 'onRoute' or 'offRoute'. */
  pendingSinceMs: z.nullable(z.number()),
  /** The position that gave `candidates`. */
  matchedCoordinate: z.nullable(coordinateSchema),
  /** In ascending order of cost. */
  candidates: z.array(candidateSchema),
});

/** The state that matching carries between fixes. Its size grows with neither the walk nor the route. */
export type RouteProgress = z.infer<typeof routeProgressSchema>;

export const INITIAL_PROGRESS: RouteProgress = {
  status: 'approaching',
  pendingSinceMs: null,
  matchedCoordinate: null,
  candidates: [],
};

/** Returns where the walker was last on the route, or its start if they have not reached it. */
export function getRoutePosition({ candidates }: RouteProgress): RoutePosition {
  return candidates[0] ?? { distanceM: 0, isReversed: false };
}

function updateCandidates(
  progress: RouteProgress,
  fix: LocationFix,
  projections: Projection[],
  lengthM: number,
): RouteProgress {
  const stepM = progress.matchedCoordinate && getDistanceM(progress.matchedCoordinate, fix);
  if (stepM !== null && stepM < MIN_STEP_M) return progress;
  const candidates =
    stepM === null
      ? createCandidates(projections, lengthM)
      : advanceCandidates(progress.candidates, projections, stepM);
  return { ...progress, candidates, matchedCoordinate: { lat: fix.lat, lon: fix.lon } };
}

/** Returns the status that one fix at `offsetM` indicates. Between the two offsets it stays as it is. */
function getIndicatedStatus(progress: RouteProgress, offsetM: number, lengthM: number) {
  if (offsetM <= ON_ROUTE_OFFSET_M) {
    const remainingM = getRemainingDistanceM(getRoutePosition(progress), lengthM);
    return remainingM <= FINISH_DISTANCE_M ? 'finished' : 'onRoute';
  }
  return offsetM > OFF_ROUTE_OFFSET_M && progress.status === 'onRoute' ? 'offRoute' : progress.status;
}

function updateStatus(
  progress: RouteProgress,
  status: RouteProgress['status'],
  timestampMs: number,
): RouteProgress {
  if (status === progress.status && progress.pendingSinceMs === null) return progress;

  const isDebounced = (status === 'offRoute') !== (progress.status === 'offRoute');
  if (isDebounced) {
    if (progress.pendingSinceMs === null) return { ...progress, pendingSinceMs: timestampMs };
    // The absolute value keeps a clock that was set back from delaying the change.
    if (Math.abs(timestampMs - progress.pendingSinceMs) < DEBOUNCE_MS) return progress;
  }
  return { ...progress, status, pendingSinceMs: null };
}

/** Applies one fix. Returns `progress` itself when the fix changes nothing. */
export function advanceProgress(progress: RouteProgress, fix: LocationFix, index: RouteIndex): RouteProgress {
  if (!isFixUsable(fix)) return progress;
  const projections = projectOntoRoute(index, fix, OFF_ROUTE_OFFSET_M);
  const offsetM = projections[0]?.offsetM ?? Infinity;
  const matched =
    offsetM <= OFF_ROUTE_OFFSET_M ? updateCandidates(progress, fix, projections, index.lengthM) : progress;
  return updateStatus(matched, getIndicatedStatus(matched, offsetM, index.lengthM), fix.timestampMs);
}
