import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADIENT_BANDS, type GradientBand } from '../../../domain/track/bands';
import {
  type BandAnalysis,
  type BandMeasure,
  formatBandDetails,
} from '../../../domain/walks/formatBandDetails';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import { useTheme } from '../../../theme/ThemeContext';
import { AppText, Card, Divider, SegmentedPicker, type SegmentOption } from '../../ui';
import { getBandOpacity } from './bandAppearance';
import { BandDetails } from './BandDetails';
import { BandRow } from './BandRow';

const MEASURE_OPTIONS: SegmentOption<BandMeasure>[] = [
  { value: 'metres', label: 'Distance' },
  { value: 'seconds', label: 'Time' },
];

type Props = {
  analysis: BandAnalysis;
  highlightedBand: GradientBand | null;
  onHighlightBand: (band: GradientBand | null) => void;
};

/** The distance and time in each gradient band, under a stacked bar of either. */
export function BandTable({ analysis, highlightedBand, onHighlightBand }: Props) {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const [measure, setMeasure] = useState<BandMeasure>('metres');
  const { bands } = analysis.stats;

  function toggleBand(band: GradientBand) {
    haptics.playFeedback('selection');
    onHighlightBand(band === highlightedBand ? null : band);
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
        <AppText role="heading" variant="bodyBold">
          Gradient
        </AppText>
        <SegmentedPicker
          accessibilityLabel="Split the bar by"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
          style={!isLargeText && styles.picker}
        />
      </View>
      <View>
        <View style={styles.bar}>
          {GRADIENT_BANDS.filter((band) => bands[band][measure] > 0).map((band) => (
            <View
              key={band}
              testID={`band-bar-${band}`}
              style={{
                flexGrow: bands[band][measure],
                backgroundColor: colors.bands[band],
                opacity: getBandOpacity(band, highlightedBand),
              }}
            />
          ))}
        </View>
        {GRADIENT_BANDS.map((band, index) => (
          <Fragment key={band}>
            {index > 0 && <Divider />}
            <BandRow
              band={band}
              stat={bands[band]}
              isExpanded={band === highlightedBand}
              onPress={() => toggleBand(band)}
            />
            {band === highlightedBand && (
              <BandDetails details={formatBandDetails(analysis, band, measure, units)} />
            )}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  header: { gap: 8 },
  headerRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  picker: { width: 176 },
  bar: { flexDirection: 'row', gap: 2, height: 16, marginBottom: 4, borderRadius: 6, overflow: 'hidden' },
});
