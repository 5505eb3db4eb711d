import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '../../../components/ui';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

type Props = { label: string; icon: IconName; onPress: () => void };

export function EmergencyTile({ label, icon, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color="danger" />
      <AppText variant="secondaryBold" color="danger">
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minWidth: 80,
      minHeight: TOUCH_TARGETS.gloved,
      padding: 9,
      borderRadius: RADII.control,
      backgroundColor: colors.dangerTint,
    },
  });
