import { millisecondsInDay } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { Plan } from './plan';

export const FREE_UPCOMING_PLAN_LIMIT = 3;

/** How long an overdue plan stays open if the walker does not close it. */
const OVERDUE_RETENTION_MS = 2 * millisecondsInDay;

type PlanStatus = 'upcoming' | 'active' | 'done' | 'cancelled';

/** `recordingPlanId` is the `planId` of the walk in progress. */
export type PlanContext = { nowMs: number; recordingPlanId: string | null };

export function getPlanStatus(plan: Plan, nowMs: number): PlanStatus {
  if (plan.outcome === 'cancelled') return 'cancelled';
  if (plan.outcome === 'safelyDown' || plan.walkId !== null) return 'done';
  return nowMs < startOfDay(plan.startAtMs).getTime() ? 'upcoming' : 'active';
}

/** An open plan is listed and keeps its reminder. Finishing its walk does not close it. */
export function isPlanOpen(plan: Plan, { nowMs, recordingPlanId }: PlanContext): boolean {
  if (plan.outcome !== null) return false;
  return plan.id === recordingPlanId || nowMs < plan.dueBackAtMs + OVERDUE_RETENTION_MS;
}

/** A current plan is open and its start date is today or earlier. */
export function isPlanCurrent(plan: Plan, context: PlanContext): boolean {
  return isPlanOpen(plan, context) && getPlanStatus(plan, context.nowMs) !== 'upcoming';
}

export function isPlanOverdue(plan: Plan, context: PlanContext): boolean {
  return isPlanOpen(plan, context) && context.nowMs >= plan.dueBackAtMs;
}

/** Returns whether a walk in progress at `nowMs` can be linked to `plan`. */
export function isPlanForToday(plan: Plan, nowMs: number): boolean {
  const coversToday = isSameDay(plan.startAtMs, nowMs) || nowMs < plan.dueBackAtMs;
  return coversToday && getPlanStatus(plan, nowMs) === 'active';
}

/** Returns the plan that the walker is most likely to be following. `plans` must be sorted by start. */
export function selectSafetyPlan(plans: Plan[], context: PlanContext): Plan | null {
  const currentPlans = plans.filter((plan) => isPlanCurrent(plan, context));
  const recordingPlan = currentPlans.find(({ id }) => id === context.recordingPlanId);
  if (recordingPlan) return recordingPlan;

  const latestPlan = currentPlans.findLast((plan) => plan.walkId !== null || plan.startAtMs <= context.nowMs);
  if (!latestPlan) return currentPlans[0] ?? null;

  const walkedPlan = currentPlans.findLast(
    (plan) => plan.walkId !== null && isSameDay(plan.startAtMs, latestPlan.startAtMs),
  );
  return walkedPlan ?? latestPlan;
}

/** Returns whether saving `plan` would add an upcoming plan beyond the free limit to `storedPlans`. */
export function exceedsFreeLimit(plan: Plan, storedPlans: Plan[], nowMs: number): boolean {
  const isUpcoming = (candidate: Plan) => getPlanStatus(candidate, nowMs) === 'upcoming';
  const upcomingIds = storedPlans.filter(isUpcoming).map(({ id }) => id);
  return isUpcoming(plan) && !upcomingIds.includes(plan.id) && upcomingIds.length >= FREE_UPCOMING_PLAN_LIMIT;
}
