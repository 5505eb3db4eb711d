import { isSameDay } from 'date-fns/isSameDay';
import { HeroMessage } from '../../../components/shared/HeroMessage';
import { StatGrid } from '../../../components/ui';
import { formatDate, formatShortDuration, formatTime } from '../../../domain/format';
import { DIFFICULTY_LABELS, formatPlanState } from '../../../domain/plans/formatPlan';
import type { Plan } from '../../../domain/plans/plan';
import { isPlanOverdue, type PlanContext } from '../../../domain/plans/planStatus';
import { useUnits } from '../../../hooks/useUnits';

export function PlanHero({ plan, context }: { plan: Plan; context: PlanContext }) {
  const units = useUnits();
  const { startAtMs, dueBackAtMs } = plan;
  const dateText = isSameDay(startAtMs, dueBackAtMs)
    ? formatDate(startAtMs, 'long')
    : `${formatDate(startAtMs, 'short')} to ${formatDate(dueBackAtMs, 'short')}`;
  return (
    <HeroMessage
      label={formatPlanState(plan, context)}
      labelColor={isPlanOverdue(plan, context) ? 'danger' : 'accent'}
      title={plan.destination}
      message={`${dateText} · ${DIFFICULTY_LABELS[plan.difficulty]}`}
    >
      <StatGrid
        stats={[
          { label: 'Start', value: formatTime(startAtMs, units) },
          { label: 'Due back', value: formatTime(dueBackAtMs, units) },
          { label: 'Duration', value: formatShortDuration((dueBackAtMs - startAtMs) / 1000) },
        ]}
      />
    </HeroMessage>
  );
}
