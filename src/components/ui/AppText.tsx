import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorToken; align?: 'center' | 'right' };

const MUTED_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'label'];

export function AppText({ variant = 'body', color, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...textProps}
    />
  );
}
