import type { Units } from '../../src/domain/format';

export const METRIC_UNITS: Units = { distanceUnit: 'km', heightUnit: 'm', uses24HourClock: true };
export const IMPERIAL_UNITS: Units = { distanceUnit: 'mi', heightUnit: 'ft', uses24HourClock: true };
