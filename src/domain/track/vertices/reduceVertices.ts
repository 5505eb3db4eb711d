import simplify from 'simplify-js';
import { getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '../../geo/distance';
import { findHighestPoint } from '../findHighestPoint';
import type { TrackVertex } from '../trackTypes';

const THUMBNAIL_VERTEX_COUNT = 40;
/** The fraction of the vertices that may be boundaries. */
const MAX_BOUNDARY_FRACTION = 0.6;
const INITIAL_TOLERANCE_M = 0.25;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** A vertex in metres, in the plane in which it is drawn. */
type PlanePoint = { x: number; y: number; index: number; vertex: TrackVertex };

/** Tests whether the edges on the two sides of `vertex` differ, in which case it has to be kept. */
type BoundaryTest = (vertex: TrackVertex, nextVertex: TrackVertex) => boolean;

const isSectionBoundary: BoundaryTest = (vertex, nextVertex) =>
  vertex.isSectionStart || nextVertex.isSectionStart;

const isLineBoundary: BoundaryTest = (vertex, nextVertex) =>
  isSectionBoundary(vertex, nextVertex) ||
  vertex.isGap !== nextVertex.isGap ||
  (vertex.altM === null) !== (nextVertex.altM === null) ||
  (vertex.gradient === null) !== (nextVertex.gradient === null);

const isBandBoundary: BoundaryTest = (vertex, nextVertex) =>
  vertex.band !== nextVertex.band || isLineBoundary(vertex, nextVertex);

/** Splits `points` into runs that share their end points. */
function splitIntoRuns(points: PlanePoint[], isBoundary: BoundaryTest): PlanePoint[][] {
  const runs: PlanePoint[][] = [];
  let startIndex = 0;
  points.forEach(({ vertex }, index) => {
    const nextPoint = points[index + 1];
    if (index === 0 || (nextPoint && !isBoundary(vertex, nextPoint.vertex))) return;
    runs.push(points.slice(startIndex, index + 1));
    startIndex = index;
  });
  return runs;
}

/** Splits at the summit and at the most detailed kind of boundary that leaves room for the shape. */
function splitWithinLimit(points: PlanePoint[], maxCount: number): PlanePoint[][] {
  const highestVertex = findHighestPoint(points.map(({ vertex }) => vertex));
  for (const isBoundary of [isBandBoundary, isLineBoundary, isSectionBoundary]) {
    const runs = splitIntoRuns(
      points,
      (vertex, nextVertex) => vertex === highestVertex || isBoundary(vertex, nextVertex),
    );
    if (runs.length <= MAX_BOUNDARY_FRACTION * maxCount) return runs;
  }
  return splitIntoRuns(points, (vertex) => vertex === highestVertex);
}

/** Returns the vertex that ends one edge in place of the edges that end at `vertices`. */
function mergeEdges(vertices: readonly TrackVertex[], lastVertex: TrackVertex): TrackVertex {
  const { band, gradient, isGap } = vertices[Math.floor(vertices.length / 2)] ?? lastVertex;
  return {
    ...lastVertex,
    band,
    gradient,
    isGap,
    isSectionStart: vertices.some((vertex) => vertex.isSectionStart),
  };
}

const countVertices = (runs: PlanePoint[][]) => runs.reduce((count, run) => count + run.length - 1, 1);

/** Applies Douglas-Peucker simplification with a growing tolerance until at most `maxCount` remain. */
function reduceVertices(
  vertices: readonly TrackVertex[],
  maxCount: number,
  projectVertex: (vertex: TrackVertex, index: number) => PlanePoint,
): TrackVertex[] {
  if (vertices.length <= maxCount) return vertices.slice();
  let runs = splitWithinLimit(vertices.map(projectVertex), maxCount);
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    countVertices(runs) > maxCount;
    toleranceM *= TOLERANCE_GROWTH_FACTOR
  ) {
    // simplify returns a subset of its input objects, which its types do not express.
    runs = runs.map((run) => simplify(run, toleranceM, true) as PlanePoint[]);
  }
  const keptPoints = runs.flatMap((run, runIndex) => (runIndex === 0 ? run : run.slice(1)));
  return keptPoints.map(({ index, vertex }, keptIndex) => {
    const previousIndex = keptPoints[keptIndex - 1]?.index ?? -1;
    return mergeEdges(vertices.slice(previousIndex + 1, index + 1), vertex);
  });
}

/** Keeps the shape of the line on a map. */
export function reduceRoute(vertices: readonly TrackVertex[], maxCount: number): TrackVertex[] {
  const metresPerLonDegree = getMetresPerLonDegree(vertices[0]?.lat ?? 0);
  return reduceVertices(vertices, maxCount, (vertex, index) => ({
    x: vertex.lon * metresPerLonDegree,
    y: vertex.lat * METRES_PER_LAT_DEGREE,
    index,
    vertex,
  }));
}

/** Keeps the shape of altitude against distance. */
export function reduceProfile(vertices: readonly TrackVertex[], maxCount: number): TrackVertex[] {
  return reduceVertices(vertices, maxCount, (vertex, index) => ({
    x: vertex.distanceM,
    y: vertex.altM ?? 0,
    index,
    vertex,
  }));
}

export function getRouteThumbnail(route: readonly TrackVertex[]): TrackVertex[] {
  return reduceRoute(route, THUMBNAIL_VERTEX_COUNT);
}

export function getProfileThumbnail(profile: readonly TrackVertex[]): TrackVertex[] {
  return reduceProfile(profile, THUMBNAIL_VERTEX_COUNT);
}
