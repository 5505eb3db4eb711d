import { Mutex } from 'async-mutex';
import type { Plan, PlanDetails } from '../domain/plans/plan';
import type { PlanDraft } from '../domain/plans/planDraft';
import {
  exceedsFreeLimit,
  getPlanStatus,
  isPlanForToday,
  type PlanContext,
} from '../domain/plans/planStatus';
import { getDefaultTitle, type Walk } from '../domain/walks/walk';
import type { Platform } from '../platform/platform';
import { createPlanStorage } from '../storage/planStorage';
import type { RecordStorage } from '../storage/recordStorage';
import { createPlanStore } from '../store/planStore';
import type { EntitlementService } from './entitlementService';
import type { RecordingService } from './recording/recordingService';
import type { WalkService } from './walkService';

type Dependencies = {
  platform: Platform;
  records: RecordStorage;
  entitlement: EntitlementService;
  recording: RecordingService;
  walks: WalkService;
};

/** Keeps the plans. Each change is stored before it is published, and rejects if storage fails. */
export function createPlanService({ platform, records, entitlement, recording, walks }: Dependencies) {
  const store = createPlanStore();
  const storage = createPlanStorage(records);
  const mutex = new Mutex();

  const findPlan = (planId: string | null) => store.getState().plans.find(({ id }) => id === planId);
  const getOtherPlans = (planId: string) => store.getState().plans.filter(({ id }) => id !== planId);

  function publishPlans(plans: Plan[]): void {
    store.setState({
      status: 'ready',
      plans: plans.sort((first, second) => first.startAtMs - second.startAtMs),
    });
  }

  /** Runs `operation` alone, once the stored plans have been read. */
  function runWithPlans<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (store.getState().status !== 'ready') publishPlans(await storage.readPlans());
      return operation();
    });
  }

  const listPlans = () => runWithPlans(() => store.getState().plans);

  async function storePlan(plan: Plan): Promise<void> {
    await storage.writePlan(plan);
    publishPlans([...getOtherPlans(plan.id), plan]);
  }

  function updatePlan(planId: string, changes: Partial<Plan>): Promise<void> {
    return runWithPlans(() => {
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
    return exceedsFreeLimit(buildPlan(planId, details), store.getState().plans, platform.clock.getNowMs());
  }

  const getCurrentWalk = () => recording.store.getState().recording?.walk;

  /** Keeps Finish from marking the plan done, and lets the walk in progress take another. */
  async function unlinkCurrentWalk(planId: string): Promise<void> {
    const walk = getCurrentWalk();
    if (walk?.planId !== planId) return;
    await recording.linkPlan({ planId: null, title: getDefaultTitle(walk.startedAtMs) });
  }

  async function updateCurrentWalkLink(plan: Plan): Promise<void> {
    const nowMs = platform.clock.getNowMs();
    if (getPlanStatus(plan, nowMs) === 'upcoming') return unlinkCurrentWalk(plan.id);
    const linkedPlanId = getCurrentWalk()?.planId;
    const shouldLink = linkedPlanId === null ? isPlanForToday(plan, nowMs) : linkedPlanId === plan.id;
    if (shouldLink) await recording.linkPlan({ planId: plan.id, title: plan.destination });
  }

  async function markWalkedPlansDone(): Promise<void> {
    for (const walk of walks.store.getState().walks) {
      const plan = findPlan(walk.planId);
      // A failed write is repeated at the next launch.
      if (plan?.walkId === null) await updatePlan(plan.id, { walkId: walk.id }).catch(() => undefined);
    }
  }

  /** Lets a plan be walked again once its walk has been deleted, as after a false start. */
  async function unlinkDeletedWalks(previousWalks: Walk[]): Promise<void> {
    const walkIds = new Set(walks.store.getState().walks.map(({ id }) => id));
    for (const walk of previousWalks.filter(({ id }) => !walkIds.has(id))) {
      const plan = findPlan(walk.planId);
      // After a failed write the plan stays done, and keeps its panel and its reminder.
      if (plan?.walkId === walk.id) await updatePlan(plan.id, { walkId: null }).catch(() => undefined);
    }
  }

  return {
    store,
    listPlans,
    requiresSubscription,

    /** Loads the plans unless already loaded. A failure goes to `status`. */
    async loadPlans(): Promise<void> {
      await listPlans().catch(() => store.setState({ status: 'failed' }));
    },

    /** Marks a plan done whenever its walk is among the finished ones, which also covers an interrupted Finish. */
    startMonitoring(): Promise<void> {
      walks.store.subscribe((_state, previous) => {
        void unlinkDeletedWalks(previous.walks);
        void markWalkedPlansDone();
      });
      return markWalkedPlansDone();
    },

    getContext(): PlanContext {
      return { nowMs: platform.clock.getNowMs(), recordingPlanId: getCurrentWalk()?.planId ?? null };
    },

    /** Creates or edits a plan, reopening it if closed. A walk in progress with no plan takes today's. */
    savePlan(planId: string, details: PlanDetails): Promise<'saved' | 'limitReached'> {
      return runWithPlans(async () => {
        if (requiresSubscription(planId, details)) return 'limitReached';

        const plan = buildPlan(planId, details);
        await storePlan(plan);
        await updateCurrentWalkLink(plan);
        return 'saved';
      });
    },

    /** Stores a complete plan, as from a backup, with no free limit. Resolves to false if its ID is in use. */
    addPlan(plan: Plan): Promise<boolean> {
      return runWithPlans(async () => {
        if (findPlan(plan.id)) return false;
        await storePlan(plan);
        return true;
      });
    },

    changeDueBack: (planId: string, dueBackAtMs: number) => updatePlan(planId, { dueBackAtMs }),
    /** Closes the plan, or reopens it when `outcome` is null. */
    async setOutcome(planId: string, outcome: Plan['outcome']): Promise<void> {
      await updatePlan(planId, { outcome });
      if (outcome === 'cancelled') await unlinkCurrentWalk(planId);
    },

    deletePlan(planId: string): Promise<void> {
      return runWithPlans(async () => {
        await storage.removePlan(planId);
        publishPlans(getOtherPlans(planId));
        await unlinkCurrentWalk(planId);
      });
    },

    setDraft(draftKey: string, draft: PlanDraft | undefined): void {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
    },
  };
}

export type PlanService = ReturnType<typeof createPlanService>;
