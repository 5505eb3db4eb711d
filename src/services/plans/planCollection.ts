import { Mutex } from 'async-mutex';
import type { Plan } from '../../domain/plans/plan';
import { isPlanOpen, type PlanContext } from '../../domain/plans/planStatus';
import { createPlanStorage } from '../../storage/planStorage';
import type { RecordStorage } from '../../storage/recordStorage';
import { createPlanStore } from '../../store/planStore';

/** Besides the open plans, a launch reads this many closed ones, which supply the last contact used. */
const INDEXED_CLOSED_PLAN_COUNT = 10;

/** Keeps the plan store, the plan records and their index consistent. */
export function createPlanCollection(records: RecordStorage, getContext: () => PlanContext) {
  const store = createPlanStore();
  const storage = createPlanStorage(records);
  const mutex = new Mutex();
  let hasReadAllPlans = false;

  const getOtherPlans = (planId: string) => store.getState().plans.filter(({ id }) => id !== planId);

  function publishPlans(plans: Plan[]): void {
    plans.sort((first, second) => first.startAtMs - second.startAtMs);
    store.setState({ status: 'ready', plans });
  }

  function selectIndexedIds(sortedPlans: Plan[]): string[] {
    const context = getContext();
    const openPlans = sortedPlans.filter((plan) => isPlanOpen(plan, context));
    const closedPlans = sortedPlans.filter((plan) => !isPlanOpen(plan, context));
    return [...closedPlans.slice(-INDEXED_CLOSED_PLAN_COUNT), ...openPlans].map(({ id }) => id);
  }

  async function readIndexedPlansOnce(): Promise<void> {
    if (store.getState().status === 'ready') return;
    publishPlans(await storage.readPlans(await storage.readIndex()));
  }

  return {
    store,
    findPlan: (planId: string | null) => store.getState().plans.find(({ id }) => id === planId),

    /** Loads the open plans and the latest closed ones unless already loaded. A failure goes to `status`. */
    async loadPlans(): Promise<void> {
      await mutex.runExclusive(readIndexedPlansOnce).catch(() => store.setState({ status: 'failed' }));
    },

    /** Runs `operation` alone, once the indexed plans have been read. The methods below must run inside it. */
    runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
      return mutex.runExclusive(async () => {
        await readIndexedPlansOnce();
        return operation();
      });
    },

    async readAllPlansOnce(): Promise<Plan[]> {
      if (!hasReadAllPlans) publishPlans(await storage.readPlans());
      hasReadAllPlans = true;
      return store.getState().plans;
    },

    async storePlan(plan: Plan): Promise<void> {
      const otherPlans = getOtherPlans(plan.id);
      // Reads skip an ID that has no record, but a launch would miss a record that is not in the index.
      await storage.writeIndex([...selectIndexedIds(otherPlans), plan.id]);
      await storage.writePlan(plan);
      publishPlans([...otherPlans, plan]);
    },

    async removePlan(planId: string): Promise<void> {
      const otherPlans = getOtherPlans(planId);
      await storage.removePlan(planId);
      // Reads skip an ID that has no record, so a deletion succeeds on a full disk.
      await storage.writeIndex(selectIndexedIds(otherPlans)).catch(() => undefined);
      publishPlans(otherPlans);
    },
  };
}

export type PlanCollection = ReturnType<typeof createPlanCollection>;
