import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, TOUCH_TARGETS } from '../../theme/layout';
import type { Palette } from '../../theme/palettes';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { FONTS, getMaxFontScale } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Keeps `label` for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | null;
  ref?: Ref<TextInput>;
};

const FONT_SIZE = 16;

export function TextField({ label, isLabelHidden, icon, error, style, ...inputProps }: Props) {
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {icon && <Icon name={icon} color="textTertiary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderRadius: RADII.control,
      borderWidth: 1.5,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    focusedBox: { borderColor: colors.accent },
    invalidBox: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGETS.standard,
      paddingHorizontal: 0,
      paddingVertical: 12,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: FONTS.regular,
      fontSize: FONT_SIZE,
      color: colors.textPrimary,
    },
    multilineInput: { minHeight: 112, textAlignVertical: 'top' },
  });
