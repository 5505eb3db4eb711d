import { getDistanceM } from '../geo/distance';
import { forEachSlice, type IncrementalTask, scaleProgress } from '../incrementalTask';
import { findMinItem } from '../math';
import { createFixProcessor, createTrackAnalyzer, type TrackPoint } from '../track';
import { summarizeWalk } from '../walks/summarizeWalk';
import { getDefaultTitle, type Mark, MAX_TITLE_LENGTH, type Walk } from '../walks/walk';
import { GpxError } from './gpxError';
import { convertGpxToFixes } from './gpxFixes';
import { convertWaypointToMark, type MarkContent } from './gpxMarks';
import type { Gpx, GpxWaypoint } from './gpxTypes';
import { parseGpxIncrementally } from './parseGpx';
import { collapseWhitespace, truncateText } from './sanitizeText';
import { validateRecording } from './validateRecording';
import { GPX_CREATOR } from './writeGpx';

/** A finished walk that has been read from a file and not yet stored. */
export type GpxRecording = { walk: Walk; points: TrackPoint[]; marks: Mark[] };

/** Bounds the cost of finding when the walker passed a waypoint. */
const MAX_SEARCHED_POINT_COUNT = 1000;

const FIX_SLICE_LENGTH = 2000;
const WAYPOINT_SLICE_LENGTH = 20;

/** Overall progress at the end of parsing and of analysis, in proportion to their cost. */
const PARSED_FRACTION = 0.85;
const ANALYZED_FRACTION = 0.98;

/** Tests whether `fixes` are stored points that Fellmark exported, with their invariants intact. */
function areExportedPoints({ creator }: Gpx, fixes: TrackPoint[]): boolean {
  const isInOrder = ({ timestampMs }: TrackPoint, index: number) =>
    timestampMs % 1000 === 0 && timestampMs > (fixes[index - 1]?.timestampMs ?? 0);
  return creator === GPX_CREATOR && fixes.every(isInOrder);
}

/** @param isProcessed Skips filtering and binning, which could change the stats if applied twice. */
function* analyzeFixes(fixes: TrackPoint[], isProcessed: boolean) {
  const processor = createFixProcessor();
  const analyzer = createTrackAnalyzer();
  const points: TrackPoint[] = [];

  function addPoints(newPoints: TrackPoint[]): void {
    analyzer.addPoints(newPoints);
    points.push(...newPoints);
  }

  yield* forEachSlice(fixes, FIX_SLICE_LENGTH, (slice) =>
    addPoints(isProcessed ? slice : processor.addFixes(slice)),
  );
  addPoints(processor.flush());
  return { points, analysis: analyzer.getAnalysis() };
}

/** A waypoint that has no time takes that of the nearest point. */
function* convertWaypoints(waypoints: GpxWaypoint[], points: TrackPoint[]): IncrementalTask<MarkContent[]> {
  const stride = Math.ceil(points.length / MAX_SEARCHED_POINT_COUNT);
  const searchedPoints = points.filter((_, index) => index % stride === 0);
  const marks: MarkContent[] = [];
  yield* forEachSlice(waypoints, WAYPOINT_SLICE_LENGTH, (slice) => {
    for (const waypoint of slice) {
      const timestampMs =
        waypoint.timestampMs ??
        findMinItem(searchedPoints, (point) => getDistanceM(point, waypoint)).timestampMs;
      marks.push(convertWaypointToMark(waypoint, timestampMs));
    }
  });
  return marks;
}

/**
 * Parses and analyses the recording in `xml`, through the same stages as a walk recorded here.
 * @throws GpxError if `xml` is not valid GPX or contains no recording.
 */
export function* readGpxRecording(xml: string, createId: () => string): IncrementalTask<GpxRecording> {
  const gpx = yield* scaleProgress(parseGpxIncrementally(xml), 0, PARSED_FRACTION);
  const fixes = convertGpxToFixes(gpx);
  validateRecording(gpx, fixes);

  const analysisTask = analyzeFixes(fixes, areExportedPoints(gpx, fixes));
  const { points, analysis } = yield* scaleProgress(analysisTask, PARSED_FRACTION, ANALYZED_FRACTION);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || analysis.stats.distanceM === 0) throw new GpxError({ code: 'noDistance' });

  const marks = yield* scaleProgress(convertWaypoints(gpx.waypoints, points), ANALYZED_FRACTION, 1);
  const title = gpx.name ?? getDefaultTitle(firstPoint.timestampMs);
  const details = {
    id: createId(),
    title: truncateText(collapseWhitespace(title), MAX_TITLE_LENGTH),
    startedAtMs: firstPoint.timestampMs,
    endedAtMs: lastPoint.timestampMs,
    planId: null,
  };
  return {
    walk: summarizeWalk(details, analysis),
    points,
    marks: marks.map((mark) => ({ ...mark, id: createId(), walkId: details.id })),
  };
}
