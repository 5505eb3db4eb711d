import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDuration } from '../format';
import type { Difficulty, Plan } from './plan';
import { isPlanOpen, isPlanOverdue, type PlanContext } from './planStatus';

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  moderate: 'Moderate',
  hard: 'Hard',
  severe: 'Severe',
};

/** Formats as "in 6 h 49 min", "now" or "20 min overdue". */
export function formatTimeLeft(dueBackAtMs: number, nowMs: number): string {
  const remainingS = (dueBackAtMs - nowMs) / 1000;
  if (Math.abs(remainingS) < 60) return 'now';
  return remainingS > 0 ? `in ${formatDuration(remainingS)}` : `${formatDuration(-remainingS)} overdue`;
}

export function formatPlanState(plan: Plan, context: PlanContext): string {
  if (plan.outcome === 'cancelled') return 'Cancelled';
  if (plan.outcome === 'safelyDown') return 'Safely down';
  if (!isPlanOpen(plan, context)) return 'Past';
  if (isPlanOverdue(plan, context)) return 'Overdue';
  if (plan.id === context.recordingPlanId) return 'Walking now';
  if (plan.walkId !== null) return 'Walk finished';

  const dayCount = differenceInCalendarDays(plan.startAtMs, context.nowMs);
  if (dayCount < 0) return 'Under way';
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
