import { createStore } from 'zustand/vanilla';
import type { GpxReadStep } from '../domain/gpx/gpxReadStep';
import type { PlannedRoute } from '../domain/routes/plannedRoute';

export type RouteImportStep = GpxReadStep | { status: 'choosing'; routes: PlannedRoute[] };

/** `step` is null while there is no import to show. */
type RouteImportState = { step: RouteImportStep | null };

export function createRouteImportStore() {
  return createStore<RouteImportState>(() => ({ step: null }));
}
