import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { PlannedRoute } from '../domain/routes/plannedRoute';

/** Once `status` is 'ready', a null `route` means that the plan has none. */
export type RouteEntry = { status: LoadStatus; route: PlannedRoute | null };

type RouteState = {
  /** The routes read so far, by plan ID. */
  entries: Partial<Record<string, RouteEntry>>;
};

export function createRouteStore() {
  return createStore<RouteState>(() => ({ entries: {} }));
}
