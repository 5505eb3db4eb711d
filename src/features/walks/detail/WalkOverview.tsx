import { StyleSheet, View } from 'react-native';
import { AppText, Icon, StatGrid, Touchable } from '../../../components/ui';
import { formatWalkPeriod, formatWalkStats } from '../../../domain/walks/formatWalk';
import type { Walk } from '../../../domain/walks/walk';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';

/** The title, date and stats, which all come from the summary and so show before the points load. */
export function WalkOverview({ walk, onRename }: { walk: Walk; onRename: () => void }) {
  const { clock } = useServices().platform;
  const units = useUnits();
  const formattedStats = formatWalkStats(walk.stats, units);
  return (
    <View style={styles.overview}>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="headline" style={styles.title}>
            {walk.title}
          </AppText>
          <Touchable
            accessibilityLabel="Rename walk"
            hitSlop={9}
            onPress={onRename}
            style={styles.renameButton}
          >
            <Icon name="pencil" size={18} color="textTertiary" />
          </Touchable>
        </View>
        <AppText variant="secondary">{formatWalkPeriod(walk, clock.getNowMs(), units)}</AppText>
      </View>
      <StatGrid
        stats={[
          { label: 'Distance', value: formattedStats.distance },
          { label: 'Ascent', value: formattedStats.ascent },
          { label: 'Descent', value: formattedStats.descent },
          { label: 'Highest', value: formattedStats.highestPoint },
          { label: 'Moving', value: formattedStats.movingTime },
          { label: 'Total', value: formattedStats.totalTime },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14, paddingBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  title: { flexShrink: 1 },
  renameButton: { padding: 6 },
});
