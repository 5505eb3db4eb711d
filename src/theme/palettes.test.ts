import { type ColorToken, PALETTES } from './palettes';

const SURFACES: ColorToken[] = ['page', 'card', 'inset'];
const TINTS: ColorToken[] = ['accentTint', 'dangerTint', 'warningTint'];

const listPairs = (foregrounds: ColorToken[], backgrounds: ColorToken[]) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background] as const));

const TEXT_TOKENS: ColorToken[] = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'danger',
  'warning',
];

const TEXT_PAIRS = [
  ...listPairs(TEXT_TOKENS, [...SURFACES, ...TINTS, 'diagramBackground']),
  ...listPairs(['onFill'], ['accentFill', 'dangerFill', 'infoFill', 'earthFill', 'hero']),
  ...listPairs(['dangerFill'], ['onFill']),
  ...listPairs(['page'], ['warning']),
  ...listPairs(['onPrimaryButton'], ['primaryButton']),
  ...listPairs(['diagramGrid'], ['diagramBackground']),
];

/** Icons and borders whose pair is not also used for text. */
const GRAPHIC_PAIRS = [
  ...listPairs(['outline'], SURFACES),
  ...listPairs(['card'], ['accent', 'warning', 'textTertiary']),
];

const BANDS = ['level', 'rising', 'climbing', 'descending'] as const;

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
  const palette = PALETTES[scheme];

  test.each(TEXT_PAIRS)('has %s text at 4.5:1 on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_TOKENS)("has the dark palette's %s text at 4.5:1 on the hero card", (foreground) => {
    expect(getContrastRatio(PALETTES.dark[foreground], palette.hero)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(BANDS)("has the dark palette's %s band at 3:1 on the hero card", (band) => {
    expect(getContrastRatio(PALETTES.dark.bands[band], palette.hero)).toBeGreaterThanOrEqual(3);
  });

  test("has the dark palette's outline at 3:1 on the hero card", () => {
    expect(getContrastRatio(PALETTES.dark.outline, palette.hero)).toBeGreaterThanOrEqual(3);
  });

  test("has the dark palette's textPrimary at 4.5:1 on the distress screen's dangerFill", () => {
    expect(getContrastRatio(PALETTES.dark.textPrimary, palette.dangerFill)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('has %s graphics at 3:1 on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(3);
  });

  describe.each(['card', 'page', 'diagramBackground'] as const)('on %s', (background) => {
    test.each(BANDS)('has the %s band at 3:1', (band) => {
      expect(getContrastRatio(palette.bands[band], palette[background])).toBeGreaterThanOrEqual(3);
    });
  });
});
