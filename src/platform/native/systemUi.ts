import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { SystemUi } from '../systemUi';

const FULL_BLUR_INTENSITY = 1;

function setIosSnapshotHidden(isHidden: boolean): Promise<void> {
  return isHidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android blanks the snapshot through FLAG_SECURE, which also blocks screenshots. */
async function setAndroidSnapshotHidden(isHidden: boolean): Promise<void> {
  // Reset first: the library skips a repeated request, but a recreated activity has a window without the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
}

export const nativeSystemUi: SystemUi = {
  setThemePreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
  setWindowColors({ backgroundColor, isDark }) {
    void setBackgroundColorAsync(backgroundColor);
    // The style names the color of the buttons, not of the bar.
    if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
  },
  setSnapshotHidden(isHidden) {
    void (Platform.OS === 'ios' ? setIosSnapshotHidden(isHidden) : setAndroidSnapshotHidden(isHidden));
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
