import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { TOUCH_TARGETS } from '../../theme/layout';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'accent' | 'danger' | 'outline' | 'dangerOutline' | 'link';
type ButtonColors = { content: ColorToken; fill?: ColorToken; border?: ColorToken };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimaryButton', fill: 'primaryButton' },
  accent: { content: 'onFill', fill: 'accentFill' },
  danger: { content: 'onFill', fill: 'dangerFill' },
  outline: { content: 'textPrimary', border: 'outline' },
  dangerOutline: { content: 'danger', border: 'danger' },
  link: { content: 'accent' },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Omitted with large text, where the label needs the width. */
  icon?: IconName;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props) {
  const { label, onPress, variant, icon, accessibilityLabel, isCompact, isDisabled, isBusy, style } = props;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, fill, border } = VARIANT_COLORS[variant ?? 'primary'];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} color={content} />}
      <AppText variant="bodyBold" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_TARGETS.gloved,
    paddingHorizontal: 20,
    paddingVertical: 8,
    // A capsule for one line, and a rounded rectangle for a label that wraps.
    borderRadius: TOUCH_TARGETS.gloved / 2,
  },
  compact: { minHeight: TOUCH_TARGETS.standard, paddingHorizontal: 18 },
  label: { flexShrink: 1 },
});
