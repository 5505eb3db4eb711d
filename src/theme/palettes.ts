export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  accentFill: '#306E6F',
  dangerFill: '#B3261E',
  infoFill: '#2E6F8E',
  earthFill: '#8B6F5C',
  /** Labels and icons on any of the fills. */
  onFill: '#FFFFFF',
  distantHill: '#78A28C',
  snow: '#FFFFFF',
  sun: '#E8B455',
  shadow: '#00000024',
};

const lightPalette = {
  ...sharedColors,
  page: '#F4F3F2',
  card: '#FFFFFF',
  inset: '#ECEBEA',
  hero: '#1C1C1E',
  divider: '#E2E1E0',
  outline: '#767676',
  textPrimary: '#111113',
  textSecondary: '#4D4D4D',
  textTertiary: '#666666',
  accent: '#2A6364',
  accentTint: '#E0E9E9',
  danger: '#B3261E',
  dangerTint: '#F7E7E6',
  warning: '#8A4B00',
  warningTint: '#F4E4D7',
  primaryButton: '#1C1C1E',
  onPrimaryButton: '#FFFFFF',
  diagramBackground: '#EFEDE4',
  diagramGrid: '#2E6F8E',
  /** For lines, bars and icons only: the light `level` and `rising` are too pale for text. */
  bands: { level: '#5D9080', rising: '#B07A14', climbing: '#A63D24', descending: '#2B5F94' },
};

export type Palette = typeof lightPalette;
export type ColorToken = Exclude<keyof Palette, 'bands'>;
/** The text tokens that have a matching tint. */
export type Tone = 'accent' | 'danger' | 'warning';

const darkPalette: Palette = {
  ...sharedColors,
  page: '#161618',
  card: '#242426',
  inset: '#323235',
  hero: '#2C2C2E',
  divider: '#3A3A3D',
  outline: '#8E8E93',
  textPrimary: '#FFFFFF',
  textSecondary: '#BCBCC0',
  textTertiary: '#A2A2A7',
  accent: '#7CC4C0',
  accentTint: '#253A3B',
  danger: '#FF8A80',
  dangerTint: '#3E2F30',
  warning: '#FFB95C',
  warningTint: '#33231A',
  primaryButton: '#FFFFFF',
  onPrimaryButton: '#1C1C1E',
  diagramBackground: '#1A1F20',
  diagramGrid: '#6DB1D4',
  bands: { level: '#8FC0AA', rising: '#E8B455', climbing: '#F58A6A', descending: '#6DA9E4' },
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };
