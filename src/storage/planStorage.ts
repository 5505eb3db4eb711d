import * as z from 'zod/mini';
import { type Plan, planSchema } from '../domain/plans/plan';
import { InvalidRecordError, type RecordFormat, type RecordStorage } from './recordStorage';

const PLAN_PREFIX = 'plan/';
const PLAN_FORMAT: RecordFormat<Plan> = { version: 1, schema: planSchema };

const INDEX_KEY = 'planIds';
const INDEX_FORMAT: RecordFormat<string[]> = { version: 1, schema: z.array(z.string()) };

const getPlanKey = (planId: string) => PLAN_PREFIX + planId;

/** Records whose keys start with this prefix are removed with the plan. */
export const getPlanContentPrefix = (planId: string) => `planContent/${planId}/`;

/** Stores one record for each plan, and an index of their IDs so that a launch lists no keys. */
export function createPlanStorage(records: RecordStorage) {
  /** Lists every plan that has a record, valid or not. */
  async function listPlanIds(): Promise<string[]> {
    return (await records.listKeys(PLAN_PREFIX)).map((key) => key.slice(PLAN_PREFIX.length));
  }

  async function readIndex(): Promise<string[]> {
    try {
      return (await records.readRecord(INDEX_KEY, INDEX_FORMAT)) ?? [];
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      return listPlanIds();
    }
  }

  return {
    listPlanIds,
    /** Rejects with InvalidRecordError for a damaged plan. */
    readPlan: (planId: string) => records.readRecord(getPlanKey(planId), PLAN_FORMAT),
    readPlans: async () => records.readRecords((await readIndex()).map(getPlanKey), PLAN_FORMAT),

    async writePlan(plan: Plan): Promise<void> {
      const planIds = await readIndex();
      await records.writeRecord(getPlanKey(plan.id), PLAN_FORMAT, plan);
      if (!planIds.includes(plan.id))
        await records.writeRecord(INDEX_KEY, INDEX_FORMAT, [...planIds, plan.id]);
    },

    async removePlan(planId: string): Promise<void> {
      const otherIds = (await readIndex()).filter((id) => id !== planId);
      const contentKeys = await records.listKeys(getPlanContentPrefix(planId));
      await records.removeRecords([getPlanKey(planId), ...contentKeys]);
      // Reads skip an ID that has no record, so a deletion succeeds on a full disk.
      await records.writeRecord(INDEX_KEY, INDEX_FORMAT, otherIds).catch(() => undefined);
    },
  };
}
