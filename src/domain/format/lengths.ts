import { formatNumber } from './numbers';
import { convertMetres, METRES_PER_UNIT, type Units } from './units';

/** Shown in place of a figure that is unknown. */
export const UNKNOWN_VALUE = '–';

/** Formats as "16.6 km", with two decimals under one unit: "0.25 mi". */
export function formatDistance(distanceM: number, { distanceUnit }: Units): string {
  const distance = convertMetres(distanceM, distanceUnit);
  return `${formatNumber(distance, distance < 0.995 ? 2 : 1)} ${distanceUnit}`;
}

const METRES_PER_YARD = 0.9144;

/** Formats as formatDistance does, but under 1,000 metres or yards in those, to the nearest 5: "85 m", "340 yd". */
export function formatShortDistance(distanceM: number, units: Units): string {
  const [length, unit] = units.distanceUnit === 'km' ? [distanceM, 'm'] : [distanceM / METRES_PER_YARD, 'yd'];
  const roundedLength = Math.round(length / 5) * 5;
  return roundedLength < 1000 ? `${roundedLength} ${unit}` : formatDistance(distanceM, units);
}

/** Formats a total over many walks, dropping the decimal from 100 up: "402 km". */
export function formatTotalDistance(distanceM: number, units: Units): string {
  const distance = convertMetres(distanceM, units.distanceUnit);
  return distance < 99.95
    ? formatDistance(distanceM, units)
    : `${formatNumber(distance)} ${units.distanceUnit}`;
}

/** Formats an altitude, ascent or descent as "1,055 m". */
export function formatHeight(heightM: number | null, { heightUnit }: Units): string {
  return heightM === null
    ? UNKNOWN_VALUE
    : `${formatNumber(convertMetres(heightM, heightUnit))} ${heightUnit}`;
}

/** Formats in the height unit, as "±8 m". */
export function formatAccuracy(accuracyM: number, units: Units): string {
  return `±${formatHeight(accuracyM, units)}`;
}

/** Formats as "18 min/km". */
export function formatPace(durationS: number, distanceM: number, { distanceUnit }: Units): string {
  if (distanceM <= 0 || durationS <= 0) return UNKNOWN_VALUE;
  return `${formatNumber((durationS / 60 / distanceM) * METRES_PER_UNIT[distanceUnit])} min/${distanceUnit}`;
}

/** Formats height gained or lost an hour as "420 m/h". */
export function formatClimbRate(heightM: number, durationS: number, units: Units): string {
  return durationS <= 0 ? UNKNOWN_VALUE : `${formatHeight((heightM / durationS) * 3600, units)}/h`;
}
