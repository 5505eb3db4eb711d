import { StyleSheet, View } from 'react-native';
import { formatWalkDate, formatWalkStats } from '../../domain/walks/formatWalk';
import type { Walk } from '../../domain/walks/walk';
import { useServices } from '../../hooks/useServices';
import { useUnits } from '../../hooks/useUnits';
import { AppText, Card, StatGrid } from '../ui';
import { WalkLink } from './WalkLink';
import { WalkThumbnail } from './WalkThumbnail';

export function WalkSummaryCard({ walk }: { walk: Walk }) {
  const { clock } = useServices().platform;
  const figures = formatWalkStats(walk.stats, useUnits());
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="heading" numberOfLines={2}>
          {walk.title}
        </AppText>
        <AppText variant="secondary">{formatWalkDate(walk.startedAtMs, clock.getNowMs(), 'short')}</AppText>
      </View>
      <WalkThumbnail walk={walk} height={80} />
      <StatGrid
        stats={[
          { label: 'Distance', value: figures.distance },
          { label: 'Ascent', value: figures.ascent },
          { label: 'Moving', value: figures.movingTime },
        ]}
      />
    </Card>
  );
}

/** A summary of a stored walk that opens Walk detail. */
export function WalkCard({ walk }: { walk: Walk }) {
  return (
    <WalkLink walk={walk}>
      <WalkSummaryCard walk={walk} />
    </WalkLink>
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
