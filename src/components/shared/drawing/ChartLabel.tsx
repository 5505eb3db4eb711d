import { Text } from 'react-native-svg';
import type { Point } from '../../../domain/drawing/geometry';
import type { ColorToken } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeContext';
import { FONTS } from '../../../theme/typography';

const FONT_SIZE = 11;

/** DM Mono's glyphs are 0.6 em wide. */
export const CHART_CHARACTER_WIDTH = FONT_SIZE * 0.6;

type Props = Point & { text: string; color?: ColorToken; anchor?: 'middle' | 'end' };

/** A text label inside an SVG drawing. `y` is its baseline. */
export function ChartLabel({ x, y, text, color = 'textSecondary', anchor }: Props) {
  const { colors } = useTheme();
  return (
    <Text x={x} y={y} fill={colors[color]} fontFamily={FONTS.mono} fontSize={FONT_SIZE} textAnchor={anchor}>
      {text}
    </Text>
  );
}
