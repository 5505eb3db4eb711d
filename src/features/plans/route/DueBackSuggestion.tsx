import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Figure, Icon, Notice } from '../../../components/ui';
import { formatDate, formatDuration, formatTime, formatTimeRelativeTo } from '../../../domain/format';
import type { PlanDetails } from '../../../domain/plans/plan';
import { describeMissingHeights, describePace } from '../../../domain/routes/formatRoute';
import { DUE_BACK_MARGIN_S, estimateDurationS, suggestDueBackMs } from '../../../domain/routes/pace';
import { getRouteAnalysis, type PlannedRoute } from '../../../domain/routes/plannedRoute';
import { usePace } from '../../../hooks/usePace';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';

type Props = { route: PlannedRoute; plan: PlanDetails; onSelect: (dueBackAtMs: number) => void };

/** Suggests a due-back time, with the duration and pace behind it. Renders nothing once that time has passed. */
export function DueBackSuggestion({ route, plan: { startAtMs, dueBackAtMs }, onSelect }: Props) {
  const { clock } = useServices().platform;
  const units = useUnits();
  const pace = usePace();
  const analysis = getRouteAnalysis(route);
  const durationS = estimateDurationS(analysis.stats.naismithS, pace);
  const suggestedMs = suggestDueBackMs(startAtMs, durationS);
  if (suggestedMs <= clock.getNowMs()) return null;

  const timeText = formatTimeRelativeTo(suggestedMs, startAtMs, units);
  const heightsWarning = describeMissingHeights(analysis);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible role="group" aria-label={`Suggested due back: ${timeText}`} style={styles.time}>
          <AppText variant="label">Suggested due back</AppText>
          <Figure value={formatTime(suggestedMs, units)} size="medium" />
          {!isSameDay(suggestedMs, startAtMs) && (
            <AppText variant="secondary">{formatDate(suggestedMs, 'short')}</AppText>
          )}
        </View>
        {suggestedMs === dueBackAtMs ? (
          <View style={styles.row}>
            <Icon name="checkmark-circle" color="accent" />
            <AppText variant="secondaryBold" color="accent">
              In use
            </AppText>
          </View>
        ) : (
          <Button
            label="Use it"
            accessibilityLabel={`Use it: due back ${timeText}`}
            variant="accent"
            isCompact
            onPress={() => onSelect(suggestedMs)}
          />
        )}
      </View>
      <View>
        <AppText variant="secondaryBold">
          About {formatDuration(durationS)}, plus {formatDuration(DUE_BACK_MARGIN_S)} to spare
        </AppText>
        <AppText variant="secondary">{describePace(pace)}</AppText>
      </View>
      {heightsWarning !== null && <Notice message={heightsWarning} />}
      {dueBackAtMs < startAtMs + durationS * 1000 && (
        <Notice icon="time" message="You’re due back before you’re likely to finish." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  time: { flexShrink: 1 },
});
