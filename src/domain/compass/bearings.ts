import { getAngleDifferenceDeg, getDirectionName, normalizeDegrees } from '../geo/angles';

const ON_BEARING_TOLERANCE_DEG = 5;

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Rounds to a whole degree in [0, 359]. */
export function roundBearing(bearingDeg: number): number {
  return normalizeDegrees(Math.round(bearingDeg));
}

/** Formats with three digits, as bearings are written and spoken: "067°". */
export function formatBearing(bearingDeg: number): string {
  return `${String(roundBearing(bearingDeg)).padStart(3, '0')}°`;
}

export function getBackBearingDeg(bearingDeg: number): number {
  return normalizeDegrees(bearingDeg + 180);
}

/** Returns the nearest of the 16 compass points, such as "WSW". */
export function getCompassPoint(bearingDeg: number): string {
  return getDirectionName(bearingDeg, COMPASS_POINTS);
}

/** Parses whole degrees from 0 to 360, with an optional degree sign. Returns 0 for 360, and null if invalid. */
export function parseBearing(text: string): number | null {
  const digits = /^(\d{1,3}) ?°?$/.exec(text.trim())?.[1];
  if (digits === undefined || Number(digits) > 360) return null;
  return normalizeDegrees(Number(digits));
}

/** Returns the shortest turn from the displayed heading to `targetDeg`, in whole degrees. Right is positive. */
export function getTurnDeg(headingDeg: number, targetDeg: number): number {
  return getAngleDifferenceDeg(roundBearing(headingDeg), roundBearing(targetDeg));
}

export function isOnBearing(turnDeg: number): boolean {
  return Math.abs(turnDeg) <= ON_BEARING_TOLERANCE_DEG;
}

/** Formats as "Turn left 23°" or "On bearing". */
export function formatTurn(turnDeg: number): string {
  if (isOnBearing(turnDeg)) return 'On bearing';
  return `Turn ${turnDeg < 0 ? 'left' : 'right'} ${Math.abs(turnDeg)}°`;
}
