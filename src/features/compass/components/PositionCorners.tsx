import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { AppText, Figure, Stat } from '../../../components/ui';
import { formatAccuracy, formatHeight, UNKNOWN_VALUE } from '../../../domain/format';
import type { Position } from '../../../domain/position/position';
import { formatDegrees, formatFixWarning } from '../../../domain/position/positionText';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUnits } from '../../../hooks/useUnits';

type Props = { position: Position | null; dial?: ReactNode };

/** Shows the grid reference, altitude, degrees and accuracy in the four corners around `dial`, if any. */
export function PositionCorners({ position, dial }: Props) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const accuracy = position ? formatAccuracy(position.fix.hAccM, units) : UNKNOWN_VALUE;
  return (
    <View style={styles.corners}>
      <View style={styles.row}>
        {position ? <GridReference position={position} /> : <PositionReadout size="medium" />}
        <Stat label="Altitude" value={formatHeight(position?.fix.altM ?? null, units)} align="right" />
      </View>
      {dial && <View style={!isLargeText && styles.overlappingDial}>{dial}</View>}
      <View style={styles.row}>
        {position ? (
          <LatitudeLongitude position={position} />
        ) : (
          <Stat label="Lat, lon" value={UNKNOWN_VALUE} />
        )}
        <Stat label="Accuracy" value={accuracy} align="right" />
      </View>
    </View>
  );
}

function GridReference({ position }: { position: Position }) {
  const { gridReference } = position;
  const warning = formatFixWarning(position);
  return (
    <View accessible style={styles.gridReference}>
      {gridReference === null ? (
        <AppText variant="heading">Outside Great Britain</AppText>
      ) : (
        <Figure value={gridReference} />
      )}
      {warning === null ? (
        <AppText variant="label">{gridReference === null ? 'No grid ref' : 'Grid ref'}</AppText>
      ) : (
        <AppText variant="secondaryBold" color="warning">
          {warning}
        </AppText>
      )}
    </View>
  );
}

function LatitudeLongitude({ position }: { position: Position }) {
  const degrees = formatDegrees(position.fix);
  return (
    <View accessible role="group" aria-label={`Latitude and longitude: ${degrees}`} style={styles.degrees}>
      {degrees.split(', ').map((angle, index) => (
        <Figure key={index} value={angle} size="body" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { gap: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  overlappingDial: { marginTop: -24, marginBottom: -38 },
  gridReference: { flexShrink: 1, justifyContent: 'space-between' },
  degrees: { alignSelf: 'flex-end' },
});
