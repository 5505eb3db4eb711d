import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { PALETTES } from '../../theme/palettes';
import { ThemeContext } from '../../theme/ThemeContext';

/** Resolves the theme setting against the system's, and applies it to the app and to native views. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { systemUi } = useServices().platform;
  const preference = useSettings().settings.theme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => systemUi.setThemePreference(preference), [systemUi, preference]);
  useLayoutEffect(
    () => systemUi.setWindowColors({ backgroundColor: PALETTES[scheme].page, isDark: scheme === 'dark' }),
    [systemUi, scheme],
  );

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
