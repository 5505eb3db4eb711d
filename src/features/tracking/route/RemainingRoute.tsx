import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Figure, Icon, type IconName, ProgressBar } from '../../../components/ui';
import { formatDistance, formatHeight, formatTimeRelativeTo } from '../../../domain/format';
import { findRelevantSunsetMs } from '../../../domain/geo/sunset';
import { blendPace, estimateDurationS } from '../../../domain/routes/pace';
import { getRouteAnalysis } from '../../../domain/routes/plannedRoute';
import { getRemainingStats } from '../../../domain/routes/routeEstimates';
import { getRoutePosition } from '../../../domain/routes/routeProgress';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { usePace } from '../../../hooks/usePace';
import { usePlans } from '../../../hooks/usePlans';
import { useUnits } from '../../../hooks/useUnits';
import type { Guidance } from '../../../store/guidanceStore';
import type { Recording } from '../../../store/recordingStore';

type Props = { guidance: Guidance; recording: Recording };

/** The distance and ascent left, and the expected finish against sunset and the due-back time. */
export function RemainingRoute({ guidance: { route, progress }, recording: { walk, track } }: Props) {
  const units = useUnits();
  const usualPace = usePace();
  const isLocked = useIsLocked();
  const { plans, context } = usePlans();
  const { nowMs } = context;
  const plan = plans.find(({ id }) => id === walk.planId);
  const analysis = getRouteAnalysis(route);
  const remaining = useMemo(
    () => getRemainingStats(analysis, getRoutePosition(progress)),
    [analysis, progress],
  );

  const pace = blendPace(usualPace, track.stats, remaining.naismithS);
  const finishAtMs = nowMs + estimateDurationS(remaining.naismithS, pace) * 1000;
  const [start] = analysis.route;
  const sunsetMs = start ? findRelevantSunsetMs(nowMs, finishAtMs, start) : null;

  const formatTime = (timestampMs: number) => formatTimeRelativeTo(timestampMs, nowMs, units);
  const compareFinish = (deadlineName: string, deadlineMs: number) => ({
    text: `${finishAtMs > deadlineMs ? 'After' : 'Before'} ${deadlineName} ${formatTime(deadlineMs)}`,
    isWarning: finishAtMs > deadlineMs,
  });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <InlineStat label="Distance left" value={formatDistance(remaining.distanceM, units)} suffix="left" />
        {analysis.stats.maxAltM === null ? (
          <AppText variant="secondary" color="warning">
            Climb not counted
          </AppText>
        ) : (
          <InlineStat label="Ascent left" value={formatHeight(remaining.ascentM, units)} suffix="up" />
        )}
        <InlineStat label="Expected finish" prefix="Finish" value={formatTime(finishAtMs)} />
      </View>
      <ProgressBar
        fraction={1 - remaining.distanceM / analysis.stats.distanceM}
        accessibilityLabel="Route walked"
      />
      <View style={styles.row}>
        {sunsetMs !== null && <IconCaption icon="moon-outline" {...compareFinish('sunset', sunsetMs)} />}
        {isLocked && <IconCaption icon="lock-closed-outline" text="Unlock to see the route" />}
        {!isLocked && plan && (
          <IconCaption icon="alarm-outline" {...compareFinish('due back', plan.dueBackAtMs)} />
        )}
      </View>
    </View>
  );
}

type InlineStatProps = { label: string; value: string; prefix?: string; suffix?: string };

function InlineStat({ label, value, prefix, suffix }: InlineStatProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      {prefix !== undefined && <AppText variant="secondary">{prefix}</AppText>}
      <Figure value={value} size="body" />
      {suffix !== undefined && <AppText variant="secondary">{suffix}</AppText>}
    </View>
  );
}

function IconCaption({ icon, text, isWarning }: { icon: IconName; text: string; isWarning?: boolean }) {
  const color = isWarning ? 'warning' : 'textSecondary';
  return (
    <View style={styles.caption}>
      <Icon name={isWarning ? 'warning' : icon} size={14} color={color} />
      <AppText variant={isWarning ? 'secondaryBold' : 'secondary'} color={color} style={styles.captionText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingTop: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  stat: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  caption: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  captionText: { flexShrink: 1 },
});
