import type { LocationFix } from '../track';
import { findRotationM, rotatePoints } from './circuit';
import { getRoutePoints, type PlannedRoute } from './plannedRoute';
import { buildRouteIndex, type RouteIndex } from './routeIndex';
import { advanceProgress, INITIAL_PROGRESS, type RouteProgress } from './routeProgress';

export type FollowedRoute = {
  /** The plan's route. A circuit is rotated to start and end where the walker joined it. */
  route: PlannedRoute;
  /** How far along the plan's route `route` starts, or null if it is not rotated. */
  rotationM: number | null;
  index: RouteIndex;
  progress: RouteProgress;
};

function rotateRoute(route: PlannedRoute, rotationM: number): PlannedRoute {
  const points = rotatePoints(getRoutePoints(route), rotationM);
  return { ...route, points: points.map(({ lat, lon, altM }) => [lat, lon, altM]) };
}

export function createFollowedRoute(
  plannedRoute: PlannedRoute,
  rotationM: number | null = null,
): FollowedRoute {
  const route = rotationM === null ? plannedRoute : rotateRoute(plannedRoute, rotationM);
  return { route, rotationM, index: buildRouteIndex(getRoutePoints(route)), progress: INITIAL_PROGRESS };
}

/** Applies one fix. The first that matches the route decides where a circuit starts and ends. */
export function advanceFollowedRoute(followed: FollowedRoute, fix: LocationFix): FollowedRoute {
  const progress = advanceProgress(followed.progress, fix, followed.index);
  const isFirstMatch = followed.progress.matchedCoordinate === null && progress.matchedCoordinate !== null;
  const rotationM = isFirstMatch ? findRotationM(getRoutePoints(followed.route), followed.index, fix) : null;
  if (rotationM === null) return { ...followed, progress };

  const rotated = createFollowedRoute(followed.route, rotationM);
  return { ...rotated, progress: advanceProgress(rotated.progress, fix, rotated.index) };
}
