import { interpolatePoint } from '../geo/interpolatePoint';
import { getFraction, interpolateValue } from '../math';
import type { TrackVertex } from '../track/trackTypes';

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
  return {
    ...end,
    ...interpolatePoint(start, end, fraction),
    distanceM: interpolateValue(start.distanceM, end.distanceM, fraction),
    timestampMs: interpolateValue(start.timestampMs, end.timestampMs, fraction),
  };
}
