import type { Stage } from '../stage';
import { getAltitudeDifferenceM, getElapsedS } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import { INITIAL_POINT_COUNT } from './binner';

const MAX_VERTICAL_SPEED_MPS = 1;
const ALTITUDE_TOLERANCE_M = 20;

function isPlausibleChange(from: TrackPoint, to: TrackPoint): boolean {
  const excessM = getAltitudeDifferenceM(from, to) - ALTITUDE_TOLERANCE_M;
  return excessM <= 0 || excessM <= MAX_VERTICAL_SPEED_MPS * Math.abs(getElapsedS(from, to));
}

function findMedianPoint(points: readonly TrackPoint[]): TrackPoint | undefined {
  const sortedPoints = points
    .filter(({ altM }) => altM !== null)
    .sort((first, second) => (first.altM ?? 0) - (second.altM ?? 0));
  return sortedPoints[Math.floor(sortedPoints.length / 2)];
}

/** Replaces an altitude that could not have been reached with null, and keeps the point's position. */
export function createAltitudeFilter(next: Stage<TrackPoint>, lastPoint?: TrackPoint): Stage<TrackPoint> {
  let referencePoint = lastPoint;
  let initialPoints: TrackPoint[] | null = lastPoint ? null : [];

  function filterPoint(point: TrackPoint) {
    if (referencePoint && !isPlausibleChange(referencePoint, point))
      return next.push({ ...point, altM: null });
    if (point.altM !== null) referencePoint = point;
    next.push(point);
  }

  /** The first altitude of a section can be the outlier, so the reference is the median. */
  function emitInitialPoints(points: readonly TrackPoint[]) {
    initialPoints = null;
    referencePoint = findMedianPoint(points);
    points.forEach(filterPoint);
  }

  return {
    push(point) {
      if (!initialPoints) return filterPoint(point);
      initialPoints.push(point);
      if (initialPoints.length === INITIAL_POINT_COUNT) emitInitialPoints(initialPoints);
    },
    flush() {
      if (initialPoints) emitInitialPoints(initialPoints);
      initialPoints = [];
      next.flush();
    },
  };
}
