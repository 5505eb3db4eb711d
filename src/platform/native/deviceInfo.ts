import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceInfo } from '../deviceInfo';

export function readDeviceInfo(): DeviceInfo {
  return {
    os: Platform.OS === 'android' ? 'android' : 'ios',
    model: modelName ?? 'Unknown',
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
    measurementSystem: getLocales()[0].measurementSystem ?? 'metric',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
