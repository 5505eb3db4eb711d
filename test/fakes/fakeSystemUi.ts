import type { ThemePreference } from '../../src/domain/settings/settings';

export function createFakeSystemUi() {
  const systemUi = {
    themePreference: 'system' as ThemePreference,
    /** Every root background color applied, oldest first. */
    backgroundColors: [] as string[],
    isSnapshotHidden: false,
    isSplashScreenVisible: true,
    setThemePreference(preference: ThemePreference) {
      systemUi.themePreference = preference;
    },
    setWindowColors({ backgroundColor }: { backgroundColor: string }) {
      systemUi.backgroundColors.push(backgroundColor);
    },
    setSnapshotHidden(isHidden: boolean) {
      systemUi.isSnapshotHidden = isHidden;
    },
    hideSplashScreen() {
      systemUi.isSplashScreenVisible = false;
    },
  };
  return systemUi;
}
