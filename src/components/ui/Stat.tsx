import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { FigureSize } from '../../theme/typography';
import { AppText } from './AppText';
import { Figure } from './Figure';

type StatValue = { label: string; value: string };

/** A figure above its label. A screen reader hears one item: "Distance: 16.6 km". */
export function Stat({ label, value, size, align }: StatValue & { size?: FigureSize; align?: 'right' }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.stat, align && styles.alignedRight]}
    >
      <Figure value={value} size={size} />
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

/** Lays stats out in three columns, or two when the system text is large. */
export function StatGrid({ stats, size }: { stats: StatValue[]; size?: FigureSize }) {
  const cellStyle = useIsLargeText() ? styles.halfCell : styles.thirdCell;
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <View key={stat.label} style={cellStyle}>
          <Stat {...stat} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1, justifyContent: 'space-between' },
  alignedRight: { alignItems: 'flex-end' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  thirdCell: { flexDirection: 'row', width: '33.33%' },
  halfCell: { flexDirection: 'row', width: '50%' },
});
