import * as z from 'zod/mini';
import { latSchema, lonSchema } from '../geo/coordinate';
import { analyzeRoute, type RoutePoint, type TrackAnalysis } from '../track';

/** Keeps the stored record under 350 KB. */
export const MAX_ROUTE_POINT_COUNT = 10_000;

/** `[lat, lon, altM]`. */
const pointSchema = z.tuple([latSchema, lonSchema, z.nullable(z.number())]);

export const plannedRouteSchema = z.object({
  name: z.string(),
  points: z.array(pointSchema).check(z.minLength(2), z.maxLength(MAX_ROUTE_POINT_COUNT)),
});

/** The one continuous line that a plan follows. */
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

export function getRoutePoints({ points }: PlannedRoute): RoutePoint[] {
  return points.map(([lat, lon, altM]) => ({ lat, lon, altM }));
}

const analysisCache = new WeakMap<PlannedRoute, TrackAnalysis>();

/** Returns the same object on every call with the same `route`, so components need not memoize it. */
export function getRouteAnalysis(route: PlannedRoute): TrackAnalysis {
  const analysis = analysisCache.get(route) ?? analyzeRoute([getRoutePoints(route)]);
  analysisCache.set(route, analysis);
  return analysis;
}
