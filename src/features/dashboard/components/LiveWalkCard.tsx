import { StyleSheet, View } from 'react-native';
import { ElapsedClock } from '../../../components/shared/ElapsedClock';
import { PositionReadout } from '../../../components/shared/PositionReadout';
import { AppText, Button, HeroCard, Icon, StatGrid } from '../../../components/ui';
import { formatWalkStats } from '../../../domain/walks/formatWalk';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnits } from '../../../hooks/useUnits';
import type { Recording } from '../../../store/recordingStore';

function getStatusLabel({ walk, track }: Recording): string {
  if (walk.status === 'paused') return 'Paused';
  return track.isAutoPaused ? 'Auto-paused' : 'Recording';
}

export function LiveWalkCard({ recording }: { recording: Recording }) {
  const navigation = useRootNavigation();
  const figures = formatWalkStats(recording.track.stats, useUnits());
  const isPaused = recording.walk.status === 'paused';
  return (
    <HeroCard>
      <View>
        <View style={styles.header}>
          <View style={styles.status}>
            <Icon name={isPaused ? 'pause' : 'ellipse'} size={11} color={isPaused ? 'warning' : 'danger'} />
            <AppText variant="label">{getStatusLabel(recording)}</AppText>
          </View>
          <PositionReadout size="body" />
        </View>
        <ElapsedClock recording={recording} />
      </View>
      <StatGrid
        stats={[
          { label: 'Distance', value: figures.distance },
          { label: 'Ascent', value: figures.ascent },
          { label: 'Moving', value: figures.movingTime },
        ]}
      />
      <Button label="Back to walk" icon="chevron-up" onPress={() => navigation.navigate('Tracking')} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
