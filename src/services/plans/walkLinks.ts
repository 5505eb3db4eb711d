import type { Plan } from '../../domain/plans/plan';
import { getPlanStatus, isPlanForToday } from '../../domain/plans/planStatus';
import { getDefaultTitle, type Walk } from '../../domain/walks/walk';
import type { RecordingService } from '../recording/recordingService';
import type { PlanCollection } from './planCollection';

/** Keeps Finish from marking the plan done, and lets the walk in progress take another. */
export async function unlinkCurrentWalk(recording: RecordingService, planId: string): Promise<void> {
  const walk = recording.getCurrentWalk();
  if (walk?.planId !== planId) return;
  await recording.linkPlan({ planId: null, title: getDefaultTitle(walk.startedAtMs) });
}

/** Links, retitles or unlinks the walk in progress after `plan` has been saved. */
export async function updateCurrentWalkLink(
  recording: RecordingService,
  plan: Plan,
  nowMs: number,
): Promise<void> {
  if (getPlanStatus(plan, nowMs) === 'upcoming') return unlinkCurrentWalk(recording, plan.id);
  const linkedPlanId = recording.getCurrentWalk()?.planId;
  const shouldLink = linkedPlanId === null ? isPlanForToday(plan, nowMs) : linkedPlanId === plan.id;
  if (shouldLink) await recording.linkPlan({ planId: plan.id, title: plan.destination });
}

/** Marks the plan of each of `finishedWalks` done. */
export async function linkFinishedWalks(plans: PlanCollection, finishedWalks: Walk[]): Promise<void> {
  for (const walk of finishedWalks) {
    const plan = plans.findPlan(walk.planId);
    if (plan?.walkId === null) await plans.storePlan({ ...plan, walkId: walk.id });
  }
}

/** Lets the plan of each of `deletedWalks` be walked again. */
export async function unlinkDeletedWalks(plans: PlanCollection, deletedWalks: Walk[]): Promise<void> {
  for (const walk of deletedWalks.filter(({ planId }) => planId !== null)) {
    await plans.readAllPlansOnce();
    const plan = plans.findPlan(walk.planId);
    if (plan?.walkId === walk.id) await plans.storePlan({ ...plan, walkId: null });
  }
}
