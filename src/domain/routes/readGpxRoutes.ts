import { getDistanceM } from '../geo/distance';
import { GpxError } from '../gpx/gpxError';
import type { GpxPath } from '../gpx/gpxTypes';
import { parseGpxIncrementally } from '../gpx/parseGpx';
import { collapseWhitespace, truncateText } from '../gpx/text';
import type { IncrementalTask } from '../incrementalTask';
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

type Polyline = { name: string; points: RoutePoint[]; lengthM: number };

function createPolyline(name: string, points: RoutePoint[]): Polyline {
  const lengthM = points.reduce(
    (sumM, point, index) => sumM + getStepLengthM(points[index - 1] ?? point, point),
    0,
  );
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

function convertPath({ name, segments }: GpxPath, defaultName: string): Polyline[] {
  const groups = groupAdjoiningParts(segments);
  return groups.map((group, index) => {
    const suffix = groups.length > 1 ? `, part ${index + 1}` : '';
    return createPolyline((name ?? defaultName) + suffix, group.flat());
  });
}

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

function encodeRoute({ name, points, lengthM }: Polyline): PlannedRoute {
  const spacingM = Math.max(MIN_POINT_SPACING_M, lengthM / (MAX_ROUTE_POINT_COUNT - 2));
  return {
    name: truncateText(collapseWhitespace(name), MAX_TITLE_LENGTH),
    points: downsamplePoints(points, spacingM).map(({ lat, lon, altM }) => [
      Number(lat.toFixed(6)),
      Number(lon.toFixed(6)),
      altM === null ? null : Number(altM.toFixed(1)),
    ]),
  };
}

/**
 * Returns the routes in `xml`, at least one. Several that run end to end also come joined, as the first.
 * @throws GpxError if `xml` is not valid GPX or holds no usable route.
 */
export function* readGpxRoutes(xml: string, fileName: string): IncrementalTask<PlannedRoute[]> {
  const { name, paths, waypoints } = yield* parseGpxIncrementally(xml);
  if (paths.length === 0) throw new GpxError({ code: 'noSegments', waypointCount: waypoints.length });

  const baseName = fileName.replace(/\.gpx$/i, '');
  const defaultName = paths.length === 1 ? (name ?? baseName) : baseName;
  const polylines = paths
    .flatMap((path) => convertPath(path, defaultName))
    .filter(({ lengthM }) => lengthM >= MIN_LENGTH_M);
  if (polylines.length === 0) throw new GpxError({ code: 'routeTooShort' });

  const parts = polylines.map(({ points }) => points);
  const areStages = parts.length > 1 && groupAdjoiningParts(parts).length === 1;
  const areListable = polylines.length <= MAX_ROUTE_COUNT;
  if (!areStages && !areListable)
    throw new GpxError({ code: 'tooManyRoutes', maxRouteCount: MAX_ROUTE_COUNT });

  const joinedName = `${baseName} (${parts.length} routes joined)`;
  const options = [areStages ? createPolyline(joinedName, parts.flat()) : [], areListable ? polylines : []]
    .flat()
    .filter(({ lengthM }) => lengthM <= MAX_LENGTH_M);
  if (options.length === 0) throw new GpxError({ code: 'routeTooLong' });
  return options.map(encodeRoute);
}
