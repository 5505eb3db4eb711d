import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

type Props = { label: string; icon: IconName; onPress: () => void };

export function EmergencyTile({ label, icon, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.tile, !isLargeText && styles.equalWidth]}
    >
      <Icon name={icon} color="danger" />
      <AppText variant="secondaryBold" color="danger" align="center">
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
      minHeight: TOUCH_TARGETS.standard,
      padding: 6,
      borderRadius: RADII.control,
      backgroundColor: colors.dangerTint,
    },
    equalWidth: { flexBasis: 0 },
  });
