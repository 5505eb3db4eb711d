import { impactAsync, notificationAsync } from 'expo-haptics';
import { nativeHaptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['impact', 'light', impactAsync],
  ['success', 'success', notificationAsync],
  ['warning', 'warning', notificationAsync],
] as const)('plays %s as the %s effect', (kind, expectedEffect, playEffect) => {
  jest.mocked(playEffect).mockResolvedValue();

  nativeHaptics.playFeedback(kind);

  expect(playEffect).toHaveBeenCalledWith(expectedEffect);
});
