import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { FIGURE_SIZES, type FigureSize, FONTS, getMaxFontScale } from '../../theme/typography';

type Props = Omit<TextProps, 'children'> & { value: string; size?: FigureSize; color?: ColorToken };

const TRAILING_UNIT_PATTERN = /(?= (?:[a-z/]+|[KMG]B)$)/;

/**
 * Trims the font's 1.3 em line to 1.25 em. `lineHeight` does not shrink with the font, so on iOS a frame
 * that is a rounding error too short would never fit it, and the figure would shrink to 4 pt.
 */
const VERTICAL_MARGIN_EM = -0.025;

/** Shows a formatted value in DM Mono. From size 'small' up, a trailing unit ("16.6 km") is rendered smaller. */
export function Figure({ value, size = 'small', color = 'textPrimary', style, ...textProps }: Props) {
  const { colors } = useTheme();
  const fontSize = FIGURE_SIZES[size];
  const [digits = '', unit] = fontSize < FIGURE_SIZES.small ? [value] : value.split(TRAILING_UNIT_PATTERN);
  const sizeStyle = {
    fontSize,
    marginVertical: fontSize * VERTICAL_MARGIN_EM,
    letterSpacing: fontSize * -0.02,
  };

  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[styles.figure, sizeStyle, { color: colors[color] }, style]}
      {...textProps}
    >
      {digits.split(/( )/).map((part, index) =>
        part === ' ' ? (
          <Text key={index} style={styles.space}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
      {unit !== undefined && <Text style={[styles.unit, { color: colors.textSecondary }]}>{unit}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONTS.mono, includeFontPadding: false },
  // A monospaced space is too wide between the groups of a grid reference.
  space: { fontFamily: FONTS.medium, letterSpacing: 1 },
  unit: { fontFamily: FONTS.regular, fontSize: 14, letterSpacing: 0 },
});
