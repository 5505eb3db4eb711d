import * as z from 'zod/mini';
import { type Plan, planSchema } from '../domain/plans/plan';
import { type PlannedRoute, plannedRouteSchema } from '../domain/routes/plannedRoute';
import { InvalidRecordError, type RecordFormat, type RecordStorage } from './recordStorage';

const PLAN_PREFIX = 'plan/';
const PLAN_FORMAT: RecordFormat<Plan> = { version: 1, schema: planSchema };
const ROUTE_FORMAT: RecordFormat<PlannedRoute> = { version: 1, schema: plannedRouteSchema };

const INDEX_KEY = 'planIds';
const INDEX_FORMAT: RecordFormat<string[]> = { version: 1, schema: z.array(z.string()) };

const getPlanKey = (planId: string) => PLAN_PREFIX + planId;

/** Records whose keys start with this prefix are removed with the plan. */
const getPlanContentPrefix = (planId: string) => `planContent/${planId}/`;
const getRouteKey = (planId: string) => `${getPlanContentPrefix(planId)}route`;

/** Stores one record for each plan and each route, and an index of the plans that a launch reads. */
export function createPlanStorage(records: RecordStorage) {
  /** Lists every plan that has a record, valid or not. */
  async function listPlanIds(): Promise<string[]> {
    return (await records.listKeys(PLAN_PREFIX)).map((key) => key.slice(PLAN_PREFIX.length));
  }

  return {
    listPlanIds,

    /** Resolves to the ID of every plan if the index is damaged. */
    async readIndex(): Promise<string[]> {
      try {
        return (await records.readRecord(INDEX_KEY, INDEX_FORMAT)) ?? [];
      } catch (error) {
        if (error instanceof InvalidRecordError) return listPlanIds();
        throw error;
      }
    },

    writeIndex: (planIds: string[]) => records.writeRecord(INDEX_KEY, INDEX_FORMAT, planIds),

    /** Rejects with InvalidRecordError for a damaged plan. */
    readPlan: (planId: string) => records.readRecord(getPlanKey(planId), PLAN_FORMAT),

    /** Reads the plans of `planIds`, or else all of them. Skips those that are absent or invalid. */
    async readPlans(planIds?: string[]): Promise<Plan[]> {
      const keys = planIds ? planIds.map(getPlanKey) : await records.listKeys(PLAN_PREFIX);
      return records.readRecords(keys, PLAN_FORMAT);
    },

    writePlan: (plan: Plan) => records.writeRecord(getPlanKey(plan.id), PLAN_FORMAT, plan),

    readRoute: (planId: string) => records.readRecord(getRouteKey(planId), ROUTE_FORMAT),
    writeRoute: (planId: string, route: PlannedRoute) =>
      records.writeRecord(getRouteKey(planId), ROUTE_FORMAT, route),
    removeRoute: (planId: string) => records.removeRecords([getRouteKey(planId)]),

    async removePlan(planId: string): Promise<void> {
      const contentKeys = await records.listKeys(getPlanContentPrefix(planId));
      await records.removeRecords([getPlanKey(planId), ...contentKeys]);
    },
  };
}
