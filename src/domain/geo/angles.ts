export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(angleDeg: number): number {
  return angleDeg * RADIANS_PER_DEGREE;
}

export function toDegrees(angleRad: number): number {
  return angleRad / RADIANS_PER_DEGREE;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in (-180, 180]. Clockwise is positive. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  const clockwiseDeg = normalizeDegrees(toDeg - fromDeg);
  return clockwiseDeg > 180 ? clockwiseDeg - 360 : clockwiseDeg;
}

/** Wraps `lon` into (-180, 180]. */
export function normalizeLongitude(lon: number): number {
  return getAngleDifferenceDeg(0, lon);
}

/** Returns the nearest of `directionNames`, which are evenly spaced clockwise from north. */
export function getDirectionName(bearingDeg: number, directionNames: readonly string[]): string {
  const index = Math.round((normalizeDegrees(bearingDeg) / 360) * directionNames.length);
  return directionNames[index % directionNames.length] ?? '';
}
