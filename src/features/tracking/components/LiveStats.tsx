import { StyleSheet, View } from 'react-native';
import { ElapsedClock } from '../../../components/shared/recording/ElapsedClock';
import { AppText, StatGrid } from '../../../components/ui';
import { formatDuration, formatHeight, formatShortDuration } from '../../../domain/format';
import { compareWithNaismith, type TrackStats } from '../../../domain/track';
import { formatWalkStats } from '../../../domain/walks/formatWalk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useUnits } from '../../../hooks/useUnits';
import type { Recording } from '../../../store/recordingStore';
import { useIsPanelCompact } from '../useIsPanelCompact';
import { StatusChip } from './StatusChip';

export function LiveStats({ recording }: { recording: Recording }) {
  const { stats, altM } = recording.track;
  const { isSubscriber } = useEntitlement();
  const isCompact = useIsPanelCompact();
  const units = useUnits();
  const { distance, ascent } = formatWalkStats(stats, units);
  return (
    <>
      <View style={styles.durations}>
        <View style={styles.row}>
          <ElapsedClock recording={recording} />
          <StatusChip recording={recording} />
        </View>
        <View style={styles.row}>
          <AppText variant="secondary">Moving {formatDuration(stats.movingS)}</AppText>
          {isSubscriber && <LiveNaismith stats={stats} />}
        </View>
      </View>
      <StatGrid
        size={isCompact ? 'small' : 'medium'}
        stats={[
          { label: 'Distance', value: distance },
          { label: 'Ascent', value: ascent },
          { label: 'Altitude', value: formatHeight(altM, units) },
        ]}
      />
    </>
  );
}

function LiveNaismith({ stats }: { stats: TrackStats }) {
  const { estimateS, differenceS } = compareWithNaismith(stats);
  if (estimateS === 0) return null;
  const differenceText = `${formatShortDuration(Math.abs(differenceS))} ${differenceS < 0 ? 'ahead of' : 'behind'} Naismith`;
  return (
    <AppText variant="secondaryBold" color={differenceS > 0 ? 'textSecondary' : 'accent'}>
      {differenceS === 0 ? 'On Naismith’s pace' : differenceText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  durations: { gap: 4, paddingTop: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
