import { createContext, useContext, useMemo } from 'react';
import { type ColorScheme, type Palette, PALETTES } from './palettes';

/** The scheme of a subtree. Hero cards provide 'dark' in both themes. */
export const ThemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ThemeContext);
  return { scheme, colors: PALETTES[scheme] };
}

/** Returns the styles that `createStyles`, a module-level factory, builds from the current palette. */
export function useThemedStyles<Styles>(createStyles: (colors: Palette) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
