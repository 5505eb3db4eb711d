import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { ElapsedClock } from '../../../components/shared/recording/ElapsedClock';
import { WalkStatGrid } from '../../../components/shared/walks/WalkStatGrid';
import { AppText, Button, HeroCard, Icon } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Recording } from '../../../store/recordingStore';

function getStatusLabel({ walk, track }: Recording): string {
  if (walk.status === 'paused') return 'Paused';
  return track.isAutoPaused ? 'Auto-paused' : 'Recording';
}

export function LiveWalkCard({ recording }: { recording: Recording }) {
  const navigation = useRootNavigation();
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
      <WalkStatGrid stats={recording.track.stats} />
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
