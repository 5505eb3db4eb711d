import type { Segment } from '../stages/segment';
import type { TrackVertex } from '../trackTypes';

/** Returns the vertices that `segment` adds to a route. */
export function getSegmentVertices({ start, samples, band, gradient }: Segment): TrackVertex[] {
  const isSectionStart = samples.length === 0;
  return (isSectionStart ? [start] : samples).map(({ point, distanceM, altM, isGap }) => ({
    lat: point.lat,
    lon: point.lon,
    distanceM,
    altM,
    timestampMs: point.timestampMs,
    band,
    gradient,
    isSectionStart,
    isGap,
  }));
}
