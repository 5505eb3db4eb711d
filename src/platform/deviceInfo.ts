import type { MeasurementSystem } from '../domain/settings/settings';

export interface DeviceInfo {
  os: 'ios' | 'android';
  model: string;
  appVersion: string;
  measurementSystem: MeasurementSystem;
  uses24HourClock: boolean;
}
