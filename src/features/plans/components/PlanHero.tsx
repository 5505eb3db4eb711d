import { StyleSheet, View } from 'react-native';
import { AppText, HeroCard, StatGrid } from '../../../components/ui';
import { formatDate, formatShortDuration, formatTime } from '../../../domain/format';
import { DIFFICULTY_LABELS, formatPlanState } from '../../../domain/plans/formatPlan';
import type { Plan } from '../../../domain/plans/plan';
import { isPlanOverdue, type PlanContext } from '../../../domain/plans/planStatus';
import { useUnits } from '../../../hooks/useUnits';

export function PlanHero({ plan, context }: { plan: Plan; context: PlanContext }) {
  const units = useUnits();
  const { startAtMs, dueBackAtMs } = plan;
  const startDate = formatDate(startAtMs, 'long');
  const dueBackDate = formatDate(dueBackAtMs, 'long');
  return (
    <HeroCard>
      <View style={styles.titles}>
        <AppText variant="label" color={isPlanOverdue(plan, context) ? 'danger' : 'accent'}>
          {formatPlanState(plan, context)}
        </AppText>
        <AppText role="heading" variant="headline">
          {plan.destination}
        </AppText>
        <AppText variant="secondary">
          {startDate === dueBackDate ? startDate : `${startDate} to ${dueBackDate}`} ·{' '}
          {DIFFICULTY_LABELS[plan.difficulty]}
        </AppText>
      </View>
      <StatGrid
        stats={[
          { label: 'Start', value: formatTime(startAtMs, units) },
          { label: 'Due back', value: formatTime(dueBackAtMs, units) },
          { label: 'Allowed', value: formatShortDuration((dueBackAtMs - startAtMs) / 1000) },
        ]}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ titles: { gap: 3 } });
