import { StyleSheet, View } from 'react-native';
import { AppText, Card, StatGrid } from '../../../components/ui';
import { formatDate, formatHeight, formatNumber, formatTotalDistance } from '../../../domain/format';
import { getFraction } from '../../../domain/math';
import type { Walk } from '../../../domain/walks/walk';
import { getYearTotals } from '../../../domain/walks/walkHistory';
import { useNowMs } from '../../../hooks/useNowMs';
import { useUnits } from '../../../hooks/useUnits';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

const REFRESH_INTERVAL_MS = 60_000;
const MAX_BAR_HEIGHT = 84;
/** Makes the baseline visible in a month with no walks. */
const MIN_BAR_HEIGHT = 3;

/** Renders nothing when the last twelve months have no walks. */
export function YearTotalsCard({ walksByMonth }: { walksByMonth: ReadonlyMap<number, Walk[]> }) {
  const styles = useThemedStyles(createStyles);
  const units = useUnits();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const { walkCount, distanceM, ascentM, months } = getYearTotals(walksByMonth, nowMs);
  if (walkCount === 0) return null;

  const distanceRangeM = { min: 0, max: Math.max(...months.map((month) => month.distanceM)) };
  const monthSummaries = months.map(
    (month) => `${formatDate(month.startMs, 'monthAndYear')}: ${formatTotalDistance(month.distanceM, units)}`,
  );
  const chartLabel = `Distance by month. ${monthSummaries.join(', ')}`;

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          Last 12 months
        </AppText>
        <AppText variant="caption">Bars show distance</AppText>
      </View>
      <StatGrid
        stats={[
          { label: 'Walks', value: formatNumber(walkCount) },
          { label: 'Distance', value: formatTotalDistance(distanceM, units) },
          { label: 'Ascent', value: formatHeight(ascentM, units) },
        ]}
      />
      <View accessible role="img" aria-label={chartLabel} style={styles.chart}>
        {months.map((month) => {
          const isCurrent = month === months.at(-1);
          const height = MAX_BAR_HEIGHT * getFraction(month.distanceM, distanceRangeM);
          return (
            <View key={month.startMs} style={styles.column}>
              <View style={[styles.bar, { height }, !isCurrent && styles.pastBar]} />
              <AppText variant="caption" align="center" color={isCurrent ? 'textPrimary' : 'textSecondary'}>
                {formatDate(month.startMs, 'monthInitial')}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    column: { flex: 1, gap: 4 },
    bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: 5, backgroundColor: colors.accent },
    pastBar: { opacity: 0.4 },
  });
