import type { LocationFix } from '../locationFix';

export const MAX_HORIZONTAL_ACCURACY_M = 30;
/** Devices report values outside this range, such as -32768 and 9999, for an unknown altitude. */
export const MIN_ALTITUDE_M = -500;
export const MAX_ALTITUDE_M = 9000;
/** The range of a JavaScript Date. */
const MIN_TIMESTAMP_MS = -8.64e15;
const MAX_TIMESTAMP_MS = 8.64e15;

/** Tests accuracy and value ranges. NaN fails every comparison, so it needs no test of its own. */
export function isFixUsable({ hAccM, lat, lon, timestampMs }: LocationFix): boolean {
  return (
    hAccM >= 0 &&
    hAccM <= MAX_HORIZONTAL_ACCURACY_M &&
    lat >= -90 &&
    lat <= 90 &&
    lon >= -180 &&
    lon <= 180 &&
    timestampMs >= MIN_TIMESTAMP_MS &&
    timestampMs <= MAX_TIMESTAMP_MS
  );
}
