import { isSameMonth } from 'date-fns/isSameMonth';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { formatDate, formatTime, formatTimeRelativeTo, type Units } from '../../../domain/format';
import { DIFFICULTY_LABELS, formatPlanState } from '../../../domain/plans/formatPlan';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { isPlanCurrent, isPlanOverdue, type PlanContext } from '../../../domain/plans/planStatus';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';

type Props = { plan: Plan; context: PlanContext };

function formatSummary(plan: Plan, units: Units): string {
  const contact = hasContact(plan) ? `Told ${plan.contactName}` : 'Nobody told';
  return [formatTime(plan.startAtMs, units), DIFFICULTY_LABELS[plan.difficulty], contact].join(' · ');
}

export function PlanRow({ plan, context }: Props) {
  const navigation = useRootNavigation();
  const units = useUnits();
  const summary = formatSummary(plan, units);
  const currentState =
    isPlanCurrent(plan, context) &&
    `${formatPlanState(plan, context)} · due back ${formatTimeRelativeTo(plan.dueBackAtMs, context.nowMs, units)}`;

  return (
    <Touchable
      accessibilityLabel={[plan.destination, formatDate(plan.startAtMs, 'long'), summary, currentState]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      style={styles.row}
    >
      <DateTile plan={plan} context={context} />
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {plan.destination}
        </AppText>
        <AppText variant="secondary">{summary}</AppText>
        {currentState && (
          <AppText variant="secondaryBold" color={isPlanOverdue(plan, context) ? 'danger' : 'accent'}>
            {currentState}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Touchable>
  );
}

function getTileColors(plan: Plan, context: PlanContext) {
  if (isPlanOverdue(plan, context)) return { fill: 'dangerFill', content: 'onFill' } as const;
  if (isPlanCurrent(plan, context)) return { fill: 'accentFill', content: 'onFill' } as const;
  return { fill: 'accentTint', content: 'accent' } as const;
}

function DateTile({ plan, context }: Props) {
  const { colors } = useTheme();
  const { fill, content } = getTileColors(plan, context);
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText variant="label" color={content} style={styles.tileLabel}>
        {formatDate(plan.startAtMs, isSameMonth(plan.startAtMs, context.nowMs) ? 'weekday' : 'shortMonth')}
      </AppText>
      <AppText variant="heading" color={content} style={styles.day}>
        {formatDate(plan.startAtMs, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
  tile: { alignItems: 'center', minWidth: 46, padding: 5, borderRadius: RADII.control },
  tileLabel: { letterSpacing: 0.3 },
  day: { lineHeight: 20 },
});
