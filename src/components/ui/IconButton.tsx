import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { useThemedStyles } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** For a button on a card, where the default fill has no contrast. */
  isInset?: boolean;
  isDisabled?: boolean;
};

export const ICON_BUTTON_SIZE = 44;

/** The round button of headers and maps. With its hit slop it meets the gloved touch target. */
export function IconButton({ icon, accessibilityLabel, onPress, isInset, isDisabled }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={6}
      onPress={() => onPress()}
      style={[styles.button, isInset ? styles.inset : styles.raised]}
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
    },
    raised: { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
    inset: { backgroundColor: colors.inset },
  });
