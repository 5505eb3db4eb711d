import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenCapture from 'expo-screen-capture';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import { nativeSystemUi } from './systemUi';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-screen-capture');
jest.mock('expo-system-ui');

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('maps the %s theme to the %s color scheme', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  nativeSystemUi.setThemePreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('colors the root view', () => {
  nativeSystemUi.setWindowColors({ backgroundColor: '#161618', isDark: true });

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#161618');
});

test.each([
  ['android', [['light']]],
  ['ios', []],
] as const)('styles the navigation bar for the dark theme only where one exists: %s', (os, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', os);

  nativeSystemUi.setWindowColors({ backgroundColor: '#161618', isDark: true });

  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(expectedCalls);
});

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s, isHidden %s calls %s', async (os, isHidden, functionName) => {
  jest.replaceProperty(Platform, 'OS', os);

  nativeSystemUi.setSnapshotHidden(isHidden);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.mocked(ScreenCapture)[functionName]).toHaveBeenCalled();
});

test('resets the library before hiding on Android, so that a recreated activity is hidden too', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  nativeSystemUi.setSnapshotHidden(true);

  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalled();
});
