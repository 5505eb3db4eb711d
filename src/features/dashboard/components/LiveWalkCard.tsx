import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { BackToWalkButton } from '../../../components/shared/recording/BackToWalkButton';
import { ElapsedClock } from '../../../components/shared/recording/ElapsedClock';
import { WalkStatGrid } from '../../../components/shared/walks/WalkStatGrid';
import { AppText, HeroCard, Icon } from '../../../components/ui';
import type { Recording } from '../../../store/recordingStore';

function getStatusLabel({ walk, track }: Recording): string {
  if (walk.status === 'paused') return 'Paused';
  return track.isAutoPaused ? 'Auto-paused' : 'Recording';
}

export function LiveWalkCard({ recording }: { recording: Recording }) {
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
      <BackToWalkButton />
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
