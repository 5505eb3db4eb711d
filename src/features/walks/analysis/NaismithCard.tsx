import { StyleSheet, View } from 'react-native';
import { AppText, Card, Figure } from '../../../components/ui';
import { formatDuration, formatPercent } from '../../../domain/format';
import { compareWithNaismith, type TrackStats } from '../../../domain/track';
import { formatNaismithParts } from '../../../domain/walks/formatWalk';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ColorToken } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeContext';

type BarProps = { label: string; durationS: number; maxDurationS: number; color: ColorToken };

function DurationBar({ label, durationS, maxDurationS, color }: BarProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const duration = formatDuration(durationS);
  return (
    <View accessible role="group" aria-label={`${label}: ${duration}`} style={!isLargeText && styles.row}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <View style={!isLargeText && styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * durationS) / maxDurationS}%`, backgroundColor: colors[color] },
          ]}
        />
      </View>
      <Figure size="secondary" value={duration} style={!isLargeText && styles.duration} />
    </View>
  );
}

function describeDifference(differenceS: number): string {
  if (differenceS === 0) return 'Right on the estimate';
  return `${formatDuration(Math.abs(differenceS))} ${differenceS < 0 ? 'faster' : 'slower'}`;
}

/** Compares moving time with Naismith's estimate, which must be at least a minute. */
export function NaismithCard({ stats }: { stats: TrackStats }) {
  const comparison = compareWithNaismith(stats);
  const { estimateS, actualS, differenceS, differenceRatio } = comparison;
  const maxDurationS = Math.max(estimateS, actualS);
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="label">
          Against Naismith’s rule
        </AppText>
        <View style={styles.result}>
          <AppText variant="headline">{describeDifference(differenceS)}</AppText>
          {differenceRatio !== null && differenceS !== 0 && (
            <Figure
              size="body"
              color={differenceS < 0 ? 'accent' : 'textSecondary'}
              value={`${differenceS < 0 ? '−' : '+'}${formatPercent(Math.abs(differenceRatio))}`}
            />
          )}
        </View>
      </View>
      <DurationBar label="You" durationS={actualS} maxDurationS={maxDurationS} color="accent" />
      <DurationBar label="Estimate" durationS={estimateS} maxDurationS={maxDurationS} color="outline" />
      <AppText variant="caption">{formatNaismithParts(comparison)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8, paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { minWidth: 62 },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: 5 },
  duration: { minWidth: 82, textAlign: 'right' },
});
