import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { useThemedStyles } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; accessibilityLabel: string; onPress: () => void };

export const ICON_BUTTON_SIZE = 44;

/** The round button of headers and maps. With its hit slop it meets the gloved touch target. */
export function IconButton({ icon, accessibilityLabel, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      hitSlop={6}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: ICON_BUTTON_SIZE,
      height: ICON_BUTTON_SIZE,
      borderRadius: RADII.capsule,
      backgroundColor: colors.card,
      boxShadow: `0 1px 4px ${colors.shadow}`,
    },
  });
