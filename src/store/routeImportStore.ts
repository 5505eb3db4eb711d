import { createStore } from 'zustand/vanilla';
import type { GpxProblem } from '../domain/gpx/gpxError';
import type { PlannedRoute } from '../domain/routes/plannedRoute';

export type RouteImportStep =
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'rejected'; problem: GpxProblem }
  | { status: 'choosing'; routes: PlannedRoute[] };

/** `step` is null while there is no import to show. */
type RouteImportState = { step: RouteImportStep | null };

export function createRouteImportStore() {
  return createStore<RouteImportState>(() => ({ step: null }));
}
