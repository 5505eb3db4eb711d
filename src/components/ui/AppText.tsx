import { Text, type TextProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  'aria-live'?: 'polite';
};

const MUTED_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'label'];

export function AppText({ variant = 'body', color, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  // Android does not cap `lineHeight` with the font size, so large text keeps the font's own line height.
  const lineStyle = useIsLargeText() ? null : { lineHeight };
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <Text
      // Unlike View, a native Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={getMaxFontScale(fontStyle.fontSize)}
      style={[fontStyle, lineStyle, { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...textProps}
    />
  );
}
