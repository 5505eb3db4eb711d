import { StyleSheet, View } from 'react-native';
import { Card, Icon, Stat, Touchable } from '../../../components/ui';
import { formatBearing, getBackBearingDeg } from '../../../domain/compass/bearings';
import { UNKNOWN_VALUE } from '../../../domain/format';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../theme/layout';
import { useCompass, useHeadingDeg } from '../useCompass';

export function BearingTiles({ onEditTarget }: { onEditTarget: () => void }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.cell}>
        <TargetTile onPress={onEditTarget} />
      </View>
      <View style={!isLargeText && styles.cell}>
        <BackBearingTile />
      </View>
    </View>
  );
}

function TargetTile({ onPress }: { onPress: () => void }) {
  const targetDeg = useCompass((state) => state.targetDeg);
  const emptyLabel = useCompass((state) => (state.waypoint ? 'no bearing' : 'not set'));
  const target = targetDeg === null ? null : formatBearing(targetDeg);
  return (
    <Touchable accessibilityLabel={`Target: ${target ?? emptyLabel}`} onPress={onPress}>
      <Card aria-hidden style={styles.targetCard}>
        <Stat label="Target" value={target ?? UNKNOWN_VALUE} size="medium" />
        <Icon name="pencil" color="accent" />
      </Card>
    </Touchable>
  );
}

function BackBearingTile() {
  const headingDeg = useHeadingDeg();
  const backBearing = headingDeg === null ? UNKNOWN_VALUE : formatBearing(getBackBearingDeg(headingDeg));
  return (
    <Card>
      <Stat label="Back bearing" value={backBearing} size="medium" />
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.cardGap },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  targetCard: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
