import { createContext, useContext } from 'react';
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

/** Lowers the cap on text scaling for a subtree. */
export const MaxFontScaleContext = createContext(Infinity);

export function AppText({ variant = 'body', color, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  // `lineHeight` follows neither Android's cap on scaling nor a font that shrinks to fit (see Figure).
  const hasNaturalLineHeight = useIsLargeText() || textProps.adjustsFontSizeToFit;
  const lineStyle = hasNaturalLineHeight ? { includeFontPadding: false } : { lineHeight };
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), getMaxFontScale(fontStyle.fontSize));
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <Text
      // Unlike View, a native Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={maxFontScale}
      style={[fontStyle, lineStyle, { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...textProps}
    />
  );
}
