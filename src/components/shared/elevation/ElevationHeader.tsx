import { StyleSheet, View } from 'react-native';
import { formatDistance, formatHeight, formatPercent } from '../../../domain/format';
import type { TrackVertex } from '../../../domain/track/trackTypes';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUnits } from '../../../hooks/useUnits';
import { AppText, Figure } from '../../ui';
import { BAND_APPEARANCE } from '../bands/bandAppearance';

type Props = { cursor: TrackVertex; isAtHighestPoint: boolean };

function describeGradient({ band, gradient }: TrackVertex): string {
  if (gradient === null) return 'Gradient unknown';
  return `${BAND_APPEARANCE[band].name} ${formatPercent(Math.abs(gradient))}`;
}

/** The chart's title, and the readout of its cursor. */
export function ElevationHeader({ cursor, isAtHighestPoint }: Props) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const height = cursor.altM === null ? 'No height' : formatHeight(cursor.altM, units);
  return (
    <View style={!isLargeText && styles.row}>
      <View>
        <AppText role="heading" variant="bodyBold">
          Elevation
        </AppText>
        <AppText variant="caption">Drag to explore</AppText>
      </View>
      <View style={!isLargeText && styles.readout}>
        <Figure size="secondary" value={`${height} at ${formatDistance(cursor.distanceM, units)}`} />
        <AppText variant="caption">{isAtHighestPoint ? 'Highest point' : describeGradient(cursor)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  readout: { flex: 1, alignItems: 'flex-end', gap: 1 },
});
