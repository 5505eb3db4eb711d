import { getCalendars, getLocales } from 'expo-localization';
import { readDeviceInfo } from './deviceInfo';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test.each([
  ['uk', false, { measurementSystem: 'uk', uses24HourClock: false }],
  [null, null, { measurementSystem: 'metric', uses24HourClock: true }],
])('reads measurementSystem %s and uses24hourClock %s', (measurementSystem, uses24hourClock, expected) => {
  (getLocales as jest.Mock).mockReturnValue([{ measurementSystem }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);

  expect(readDeviceInfo()).toMatchObject(expected);
});
