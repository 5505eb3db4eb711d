import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('holds the screen awake under the app’s own tag', () => {
  nativeKeepAwake.setEnabled(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('fellmark');
});

test('releases the same tag', () => {
  nativeKeepAwake.setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith('fellmark');
});
