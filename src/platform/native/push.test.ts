import * as Notifications from 'expo-notifications';
import { nativePush } from './push';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
}));

test('reads the permission without prompting', async () => {
  expect(await nativePush.hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the prompt', async () => {
  expect(await nativePush.requestPermission()).toBe(true);
});

test('returns the native token', async () => {
  expect(await nativePush.getToken()).toBe('apns-token');
});
