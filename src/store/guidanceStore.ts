import { createStore } from 'zustand/vanilla';
import type { FollowedRoute } from '../domain/routes/followedRoute';
import type { PlannedRoute } from '../domain/routes/plannedRoute';

export type Guidance = FollowedRoute & { walkId: string; plannedRoute: PlannedRoute };

/** `guidance` is null unless the plan of the walk in progress has a route. */
type GuidanceState = { guidance: Guidance | null };

export function createGuidanceStore() {
  return createStore<GuidanceState>(() => ({ guidance: null }));
}
