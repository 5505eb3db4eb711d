import { type ColorScheme, PALETTES } from './palettes';

const getColors = (scheme: ColorScheme) => ({ ...PALETTES[scheme], ...PALETTES[scheme].bands });

type Token = Exclude<keyof ReturnType<typeof getColors>, 'bands'>;

const TEXTS: Token[] = ['textPrimary', 'textSecondary', 'textTertiary', 'accent', 'danger', 'warning'];
const SURFACES: Token[] = ['page', 'card', 'inset'];
const BANDS: Token[] = ['level', 'rising', 'climbing', 'descending'];

const listPairs = (minRatio: number, foregrounds: Token[], backgrounds: Token[]) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background, minRatio })),
  );

/** WCAG 2.2 requires 4.5:1 for text, and 3:1 for icons, lines and borders. */
const PAIRS = [
  ...listPairs(4.5, TEXTS, [...SURFACES, 'accentTint', 'dangerTint', 'warningTint', 'diagramBackground']),
  ...listPairs(4.5, ['onFill'], ['accentFill', 'dangerFill', 'infoFill', 'earthFill', 'hero']),
  ...listPairs(4.5, ['dangerFill'], ['onFill']),
  ...listPairs(4.5, ['page'], ['warning']),
  ...listPairs(4.5, ['onPrimaryButton'], ['primaryButton']),
  ...listPairs(4.5, ['diagramGrid'], ['diagramBackground']),
  ...listPairs(3, ['outline'], SURFACES),
  ...listPairs(3, ['card'], ['accent', 'warning', 'textTertiary', ...BANDS]),
  ...listPairs(3, BANDS, ['card', 'page', 'diagramBackground']),
];

/** Hero cards and the distress screen take their foregrounds from the dark palette in both themes. */
const DARK_FOREGROUND_PAIRS = [
  ...listPairs(4.5, TEXTS, ['hero']),
  ...listPairs(4.5, ['textPrimary'], ['dangerFill']),
  ...listPairs(3, ['outline', ...BANDS], ['hero']),
];

/** Relative luminance as WCAG 2.2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculates the published contrast of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const colors = getColors(scheme);
  const darkColors = getColors('dark');

  test.each(PAIRS)(
    'has $foreground at $minRatio:1 on $background',
    ({ foreground, background, minRatio }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minRatio);
    },
  );

  test.each(DARK_FOREGROUND_PAIRS)(
    'has the dark $foreground at $minRatio:1 on $background',
    ({ foreground, background, minRatio }) => {
      expect(getContrastRatio(darkColors[foreground], colors[background])).toBeGreaterThanOrEqual(minRatio);
    },
  );
});
