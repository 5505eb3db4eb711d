import { StyleSheet, View } from 'react-native';
import { formatDateRelativeTo } from '../../../domain/format';
import type { Walk } from '../../../domain/walks/walk';
import { useServices } from '../../../hooks/useServices';
import { AppText, Card } from '../../ui';
import { WalkStatGrid } from './WalkStatGrid';
import { WalkThumbnail } from './WalkThumbnail';

export function WalkSummaryCard({ walk }: { walk: Walk }) {
  const { clock } = useServices().platform;
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="heading" numberOfLines={2}>
          {walk.title}
        </AppText>
        <AppText variant="secondary">
          {formatDateRelativeTo(walk.startedAtMs, clock.getNowMs(), 'short')}
        </AppText>
      </View>
      <WalkThumbnail walk={walk} height={104} />
      <WalkStatGrid stats={walk.stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
