import type { Plan, PlanDetails } from '../../domain/plans/plan';
import type { PlanDraft } from '../../domain/plans/planDraft';
import { exceedsFreeLimit, type PlanContext } from '../../domain/plans/planStatus';
import type { Walk } from '../../domain/walks/walk';
import type { BaseDependencies } from '../baseDependencies';
import type { EntitlementService } from '../entitlementService';
import type { RecordingService } from '../recording/recordingService';
import type { WalkService } from '../walkService';
import { createPlanCollection } from './planCollection';
import { linkFinishedWalks, unlinkCurrentWalk, unlinkDeletedWalks, updateCurrentWalkLink } from './walkLinks';

type Dependencies = BaseDependencies & {
  entitlement: EntitlementService;
  recording: RecordingService;
  walks: WalkService;
};

/** Manages the plans. Each change is stored before it is published, and rejects if storage fails. */
export function createPlanService({ platform, records, entitlement, recording, walks }: Dependencies) {
  const { clock } = platform;
  const collection = createPlanCollection(records, getContext);
  const { store, findPlan, runExclusive, storePlan } = collection;

  function getContext(): PlanContext {
    return { nowMs: clock.getNowMs(), recordingPlanId: recording.getCurrentWalk()?.planId ?? null };
  }

  function updatePlan(planId: string, changes: Partial<Plan>): Promise<void> {
    return runExclusive(() => {
      const plan = findPlan(planId);
      if (!plan) throw new RangeError(`No plan has planId "${planId}"`);
      return storePlan({ ...plan, ...changes });
    });
  }

  function buildPlan(planId: string, details: PlanDetails): Plan {
    return { ...details, id: planId, walkId: findPlan(planId)?.walkId ?? null, outcome: null };
  }

  function requiresSubscription(planId: string, details: PlanDetails): boolean {
    if (entitlement.store.getState().isSubscriber) return false;
    return exceedsFreeLimit(buildPlan(planId, details), store.getState().plans, clock.getNowMs());
  }

  async function synchronizeWalkLinks(previousWalks: Walk[]): Promise<void> {
    const finishedWalks = walks.store.getState().walks;
    const finishedWalkIds = new Set(finishedWalks.map(({ id }) => id));
    const deletedWalks = previousWalks.filter(({ id }) => !finishedWalkIds.has(id));
    try {
      await runExclusive(async () => {
        await unlinkDeletedWalks(collection, deletedWalks);
        await linkFinishedWalks(collection, finishedWalks);
      });
    } catch {
      // The plan keeps its panel and its reminder either way, and the next launch repeats a failed link.
    }
  }

  return {
    store,
    getContext,
    requiresSubscription,
    loadPlans: collection.loadPlans,

    /** Adds the older closed plans to the store, and resolves to every plan. */
    listPlans: () => runExclusive(collection.readAllPlansOnce),

    /** Follows the finished walks from now on. The first pass completes an interrupted Finish. */
    startMonitoring(): Promise<void> {
      walks.store.subscribe((_state, previous) => void synchronizeWalkLinks(previous.walks));
      return synchronizeWalkLinks([]);
    },

    /** Creates or edits a plan, reopening it if closed. A walk in progress with no plan takes today's. */
    savePlan(planId: string, details: PlanDetails): Promise<'saved' | 'limitReached'> {
      return runExclusive(async () => {
        if (requiresSubscription(planId, details)) return 'limitReached';

        const plan = buildPlan(planId, details);
        await storePlan(plan);
        await updateCurrentWalkLink(recording, plan, clock.getNowMs());
        return 'saved';
      });
    },

    /** Stores a complete plan, as from a backup, with no free limit. Resolves to false if its ID is in use. */
    addPlan(plan: Plan): Promise<boolean> {
      return runExclusive(async () => {
        await collection.readAllPlansOnce();
        if (findPlan(plan.id)) return false;
        await storePlan(plan);
        return true;
      });
    },

    changeDueBack: (planId: string, dueBackAtMs: number) => updatePlan(planId, { dueBackAtMs }),

    /** Closes the plan, or reopens it when `outcome` is null. */
    async setOutcome(planId: string, outcome: Plan['outcome']): Promise<void> {
      await updatePlan(planId, { outcome });
      if (outcome === 'cancelled') await unlinkCurrentWalk(recording, planId);
    },

    deletePlan(planId: string): Promise<void> {
      return runExclusive(async () => {
        await collection.removePlan(planId);
        await unlinkCurrentWalk(recording, planId);
      });
    },

    setDraft(draftKey: string, draft: PlanDraft | undefined): void {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
    },
  };
}

export type PlanService = ReturnType<typeof createPlanService>;
