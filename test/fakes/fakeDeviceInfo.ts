import type { DeviceInfo } from '../../src/platform/deviceInfo';

export function createFakeDeviceInfo(): DeviceInfo {
  return {
    os: 'android',
    model: 'Pixel 9',
    appVersion: '1.0.0',
    measurementSystem: 'metric',
    uses24HourClock: true,
  };
}
