import { type PlannedRoute, plannedRouteSchema } from '../domain/routes/plannedRoute';
import { getPlanContentPrefix } from './planStorage';
import type { RecordFormat, RecordStorage } from './recordStorage';

const ROUTE_FORMAT: RecordFormat<PlannedRoute> = { version: 1, schema: plannedRouteSchema };

const getRouteKey = (planId: string) => `${getPlanContentPrefix(planId)}route`;

/** Resolves to null when the plan has no route. */
export function readPlanRoute(records: RecordStorage, planId: string): Promise<PlannedRoute | null> {
  return records.readRecord(getRouteKey(planId), ROUTE_FORMAT);
}

export function writePlanRoute(records: RecordStorage, planId: string, route: PlannedRoute): Promise<void> {
  return records.writeRecord(getRouteKey(planId), ROUTE_FORMAT, route);
}

export function removePlanRoute(records: RecordStorage, planId: string): Promise<void> {
  return records.removeRecords([getRouteKey(planId)]);
}
