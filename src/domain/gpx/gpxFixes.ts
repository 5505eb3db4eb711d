import type { LocationFix } from '../track/locationFix';
import type { Gpx, GpxPoint } from './gpxTypes';

/** Stands in for the accuracy that most files omit: the app that recorded them has dropped its inaccurate fixes. */
const ASSUMED_H_ACC_M = 5;

type TimedPoint = GpxPoint & { timestampMs: number };

const hasTimestamp = (point: GpxPoint): point is TimedPoint => point.timestampMs !== null;
const getStartMs = (segment: TimedPoint[]) => segment[0]?.timestampMs ?? 0;

/** Returns the recording in `gpx`, one section per `trkseg`, oldest first. Points without a time are omitted. */
export function convertGpxToFixes({ trackSegments }: Gpx): Required<LocationFix>[] {
  return trackSegments
    .map((segment) => segment.filter(hasTimestamp))
    .filter((segment) => segment.length > 0)
    .sort((first, second) => getStartMs(first) - getStartMs(second))
    .flatMap((segment, sectionIndex) =>
      segment.map((point) => ({
        lat: point.lat,
        lon: point.lon,
        timestampMs: point.timestampMs,
        altM: point.altM,
        hAccM: point.hAccM ?? ASSUMED_H_ACC_M,
        vAccM: point.vAccM ?? null,
        speedMps: point.speedMps ?? null,
        sectionIndex,
      })),
    );
}
