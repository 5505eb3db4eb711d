import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { formatCoordinate } from '../../../domain/plans/formatPlan';
import { TOUCH_TARGETS } from '../../../theme/layout';

export function MapPinLink({ coordinate, onPress }: { coordinate: Coordinate | null; onPress: () => void }) {
  const label = coordinate ? `Pinned at ${formatCoordinate(coordinate)}` : 'Add a map pin';
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.link}>
      <Icon name={coordinate ? 'location' : 'location-outline'} size={18} color="accent" />
      <AppText variant="secondaryBold" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGETS.standard,
    paddingBottom: 8,
  },
  label: { flexShrink: 1 },
});
