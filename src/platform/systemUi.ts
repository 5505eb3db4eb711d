import type { ThemePreference } from '../domain/settings/settings';

/** The parts of the screen that the operating system draws. */
export interface SystemUi {
  /** Sets the scheme of native views: keyboard, pickers, sheets and share dialogs. */
  setThemePreference(preference: ThemePreference): void;
  /** Colors the root view and Android's navigation bar. */
  setWindowColors(options: { backgroundColor: string; isDark: boolean }): void;
  /** Keeps the app's content out of the app switcher's snapshot. */
  setSnapshotHidden(isHidden: boolean): void;
  hideSplashScreen(): void;
}
