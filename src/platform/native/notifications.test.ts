import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification } from '../notifications';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'drink' }]),
  getLastNotificationResponse: jest.fn(() => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('../../../modules/device-support', () => ({
  DeviceSupport: { canScheduleExactAlarms: async () => false },
}));

const library = jest.mocked(ExpoNotifications);
const NOTIFICATION: LocalNotification = {
  id: 'id-1',
  channel: 'drink',
  title: 'Title',
  body: 'Body',
  trigger: { type: 'immediate' },
};
const RESPONSE = {
  notification: { request: { identifier: 'id-1' } },
} as ExpoNotifications.NotificationResponse;

function createAdapter(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  return createNativeNotifications();
}

test.each([
  [{ type: 'immediate' }, {}],
  [
    { type: 'date', timestampMs: 5000 },
    { type: 'date', date: 5000 },
  ],
  [
    { type: 'interval', intervalS: 600 },
    { type: 'timeInterval', seconds: 600, repeats: true },
  ],
] as const)('schedules %j with a sound, and the channel on its trigger', async (trigger, expectedTrigger) => {
  await createAdapter('android').scheduleNotification({ ...NOTIFICATION, trigger });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { ...expectedTrigger, channelId: 'drink' },
  });
});

test.each([
  ['android', [['drink', { name: 'Drink reminders', importance: library.AndroidImportance.HIGH }]]],
  ['ios', []],
] as const)('creates the channels that %s needs', async (os, expectedCalls) => {
  await createAdapter(os).scheduleNotification(NOTIFICATION);

  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(expectedCalls);
});

test('shows notifications in the foreground', async () => {
  createAdapter('ios');
  const handler = library.setNotificationHandler.mock.calls[0]![0]!;

  expect(await handler.handleNotification(RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('cancels both the scheduled and the delivered notification', async () => {
  await createAdapter('ios').cancelNotification('id-1');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('lists the scheduled identifiers', async () => {
  expect(await createAdapter('ios').listScheduledIds()).toEqual(['drink']);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createAdapter('ios').subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0]![0](RESPONSE);

  expect(listener.mock.calls).toEqual([['id-1']]);
});

test('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  createAdapter('ios').subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['id-1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('with no exact-alarm permission, %s can schedule exactly: %s', async (os, expected) => {
  expect(await createAdapter(os).canScheduleExactAlarms()).toBe(expected);
});
