import { createStore } from 'zustand/vanilla';
import type { PlannedRoute } from '../domain/routes/plannedRoute';
import type { RouteIndex } from '../domain/routes/routeIndex';
import type { RouteProgress } from '../domain/routes/routeProgress';

export type Guidance = { walkId: string; route: PlannedRoute; index: RouteIndex; progress: RouteProgress };

/** `guidance` is null unless the plan of the walk in progress has a route. */
type GuidanceState = { guidance: Guidance | null };

export function createGuidanceStore() {
  return createStore<GuidanceState>(() => ({ guidance: null }));
}
