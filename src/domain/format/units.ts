export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const HEIGHT_UNITS = ['m', 'ft'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type HeightUnit = (typeof HEIGHT_UNITS)[number];

/** Display preferences. Stored values are always metric. */
export type Units = { distanceUnit: DistanceUnit; heightUnit: HeightUnit; uses24HourClock: boolean };

export const METRES_PER_UNIT: Record<DistanceUnit | HeightUnit, number> = {
  km: 1000,
  mi: 1609.344,
  m: 1,
  ft: 0.3048,
};

export function convertMetres(valueM: number, unit: DistanceUnit | HeightUnit): number {
  return valueM / METRES_PER_UNIT[unit];
}
