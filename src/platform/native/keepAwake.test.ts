import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

/** Simulates ExpoKeepAwakeManager.kt, whose tags outlive the activity's window. */
function simulateAndroidWindow() {
  const activeTags = new Set<string | undefined>();
  const activityWindow = { isKeptAwake: false };
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    if (activeTags.size === 0) activityWindow.isKeptAwake = true;
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    if (activeTags.delete(tag) && activeTags.size === 0) activityWindow.isKeptAwake = false;
  });
  return activityWindow;
}

test('keeps the screen awake while enabled', () => {
  const activityWindow = simulateAndroidWindow();

  nativeKeepAwake.setEnabled(true);

  expect(activityWindow.isKeptAwake).toBe(true);
});

test('lets the screen lock once disabled', () => {
  const activityWindow = simulateAndroidWindow();
  nativeKeepAwake.setEnabled(true);

  nativeKeepAwake.setEnabled(false);

  expect(activityWindow.isKeptAwake).toBe(false);
});

test('leaves the default tag of a development build active', async () => {
  const activityWindow = simulateAndroidWindow();
  await activateKeepAwakeAsync();

  nativeKeepAwake.setEnabled(false);

  expect(activityWindow.isKeptAwake).toBe(true);
});

test('keeps a new activity awake after the previous one was destroyed while enabled', () => {
  const activityWindow = simulateAndroidWindow();
  nativeKeepAwake.setEnabled(true);
  activityWindow.isKeptAwake = false;
  jest
    .mocked(deactivateKeepAwake)
    .mockRejectedValueOnce(new Error('The current activity is no longer available'));
  nativeKeepAwake.setEnabled(false);

  nativeKeepAwake.setEnabled(true);

  expect(activityWindow.isKeptAwake).toBe(true);
});
