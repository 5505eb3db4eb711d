import { getDistanceM } from '../geo/distance';
import { GpxError } from '../gpx/gpxError';
import type { GpxPath } from '../gpx/gpxTypes';
import { parseGpxIncrementally } from '../gpx/parseGpx';
import { collapseWhitespace, truncateText } from '../gpx/sanitizeText';
import type { IncrementalTask } from '../incrementalTask';
import { roundToDecimals, sumValues } from '../math';
import type { RoutePoint } from '../track';
import { getStepLengthM } from '../track/stepMeasures';
import { MAX_TITLE_LENGTH } from '../walks/walk';
import { MAX_ROUTE_POINT_COUNT, type PlannedRoute } from './plannedRoute';

const MIN_LENGTH_M = 100;
/** At this length MAX_ROUTE_POINT_COUNT points are 50 m apart, half of the off-route distance. */
const MAX_LENGTH_M = 500_000;
const MAX_ROUTE_COUNT = 30;

/** In a recording, closer points add GPS scatter to the length and nothing to the shape. */
const MIN_POINT_SPACING_M = 10;

/** Parts whose ends are this close belong to one walk, and a straight line joins them. */
const MAX_JOINED_GAP_M = 2000;

type MeasuredPath = { name: string; points: RoutePoint[]; lengthM: number };

/** Keeps both ends, and each point that is at least `spacingM` from the last one kept. */
function downsamplePoints(points: RoutePoint[], spacingM: number): RoutePoint[] {
  const keptPoints: RoutePoint[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const isLast = index === points.length - 1;
    if (!previous || isLast || getStepLengthM(previous, point) >= spacingM) keptPoints.push(point);
  });
  return keptPoints;
}

function measurePath(name: string, filePoints: RoutePoint[]): MeasuredPath {
  const points = downsamplePoints(filePoints, MIN_POINT_SPACING_M);
  const lengthM = sumValues(points.map((point, index) => getStepLengthM(points[index - 1] ?? point, point)));
  return { name, points, lengthM };
}

/** Splits `parts` wherever one does not start near the end of the one before. */
function groupAdjoiningParts(parts: RoutePoint[][]): RoutePoint[][][] {
  const groups: RoutePoint[][][] = [];
  for (const part of parts) {
    const group = groups.at(-1);
    const [end, start] = [group?.at(-1)?.at(-1), part[0]];
    if (group && end && start && getDistanceM(end, start) <= MAX_JOINED_GAP_M) group.push(part);
    else groups.push([part]);
  }
  return groups;
}

function convertPath({ name, segments }: GpxPath, defaultName: string): MeasuredPath[] {
  const groups = groupAdjoiningParts(segments);
  return groups.map((group, index) => {
    const suffix = groups.length > 1 ? `, part ${index + 1}` : '';
    return measurePath((name ?? defaultName) + suffix, group.flat());
  });
}

function encodeRoute({ name, points, lengthM }: MeasuredPath): PlannedRoute {
  const spacingM = Math.max(MIN_POINT_SPACING_M, lengthM / (MAX_ROUTE_POINT_COUNT - 2));
  return {
    name: truncateText(collapseWhitespace(name), MAX_TITLE_LENGTH),
    points: downsamplePoints(points, spacingM).map(({ lat, lon, altM }) => [
      roundToDecimals(lat, 6),
      roundToDecimals(lon, 6),
      altM === null ? null : roundToDecimals(altM, 1),
    ]),
  };
}

/**
 * Returns the routes in `xml`, at least one. Several that run end to end also come joined, as the first.
 * @throws GpxError if `xml` is not valid GPX or contains no usable route.
 */
export function* readGpxRoutes(xml: string, fileName: string): IncrementalTask<PlannedRoute[]> {
  const { name, paths, waypoints } = yield* parseGpxIncrementally(xml);
  if (paths.length === 0) throw new GpxError({ code: 'noSegments', waypointCount: waypoints.length });

  const baseName = fileName.replace(/\.gpx$/i, '');
  const defaultName = paths.length === 1 ? (name ?? baseName) : baseName;
  const measuredPaths = paths
    .flatMap((path) => convertPath(path, defaultName))
    .filter(({ lengthM }) => lengthM >= MIN_LENGTH_M);
  if (measuredPaths.length === 0) throw new GpxError({ code: 'routeTooShort' });

  const parts = measuredPaths.map(({ points }) => points);
  const canJoin = parts.length > 1 && groupAdjoiningParts(parts).length === 1;
  const canList = measuredPaths.length <= MAX_ROUTE_COUNT;
  if (!canJoin && !canList) throw new GpxError({ code: 'tooManyRoutes', maxRouteCount: MAX_ROUTE_COUNT });

  const joinedPaths = canJoin
    ? [measurePath(`${baseName} (${parts.length} routes joined)`, parts.flat())]
    : [];
  const separatePaths = canList ? measuredPaths : [];
  const offeredPaths = [...joinedPaths, ...separatePaths].filter(({ lengthM }) => lengthM <= MAX_LENGTH_M);
  if (offeredPaths.length === 0) throw new GpxError({ code: 'routeTooLong' });
  return offeredPaths.map(encodeRoute);
}
