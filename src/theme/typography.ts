import type { TextStyle } from 'react-native';

/** PostScript names: iOS's segmented control finds a font by no other name, and then drops its text color. */
export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
  black: 'DMSans-Black',
  mono: 'DMMono-Medium',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.black, fontSize: 33, lineHeight: 40, letterSpacing: -1 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  secondaryBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Font sizes of DM Mono figures. `secondary` and `body` match the text variants of the same name. */
export const FIGURE_SIZES = { secondary: 14, body: 16, small: 22, medium: 26, large: 38, hero: 52 } as const;

export type FigureSize = keyof typeof FIGURE_SIZES;

const MAX_SCALED_FONT_SIZE = 36;
const FONT_SCALE_CAPS = { lowest: 1.1, highest: 2 };

/** Returns the cap on system text scaling: 200% for reading sizes, less for text that is already large. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(FONT_SCALE_CAPS.highest, Math.max(FONT_SCALE_CAPS.lowest, MAX_SCALED_FONT_SIZE / fontSize));
}
