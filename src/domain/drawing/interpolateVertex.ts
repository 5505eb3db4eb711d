import { getAngleDifferenceDeg } from '../geo/angles';
import type { TrackVertex } from '../track/trackTypes';
import { getFraction } from './geometry';

/**
 * Returns the point of a track at which `key` equals `value`, clamped to the track's ends. It has the band
 * and gradient of the edge that it lies on. Returns null when `vertices` is empty.
 */
export function interpolateVertex(
  vertices: readonly TrackVertex[],
  key: 'distanceM' | 'timestampMs',
  value: number,
): TrackVertex | null {
  const endIndex = vertices.findIndex((vertex, index) => index > 0 && vertex[key] >= value);
  const start = vertices[endIndex - 1];
  const end = vertices[endIndex];
  if (!start || !end) return vertices.at(-1) ?? null;
  if (end.isSectionStart) return start;

  const fraction = Math.max(0, getFraction(value, { min: start[key], max: end[key] }));
  const interpolateValue = (from: number, to: number) => from + (to - from) * fraction;
  return {
    ...end,
    lat: interpolateValue(start.lat, end.lat),
    lon: start.lon + getAngleDifferenceDeg(start.lon, end.lon) * fraction,
    distanceM: interpolateValue(start.distanceM, end.distanceM),
    timestampMs: interpolateValue(start.timestampMs, end.timestampMs),
    altM: start.altM === null || end.altM === null ? null : interpolateValue(start.altM, end.altM),
  };
}
