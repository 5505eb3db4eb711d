import { toRadians } from '../geo/angles';
import type { Coordinate } from '../geo/coordinate';
import { METRES_PER_LAT_DEGREE } from '../geo/distance';
import { clampValue } from '../math';
import { getStepLengthM } from '../track/stepMeasures';

const EDGES_PER_CHUNK = 32;

type Edge = { from: Coordinate; to: Coordinate; startDistanceM: number; lengthM: number };

/** Consecutive edges, all within `radiusM` of `center`. */
type Chunk = { center: Coordinate; radiusM: number; edges: Edge[] };

/** A route prepared for nearest-point searches, which skip the chunks that are too far away. */
export type RouteIndex = { lengthM: number; chunks: Chunk[] };

/** A point of the route, `distanceM` along it and `offsetM` from the position that was projected. */
export type Projection = Coordinate & { distanceM: number; offsetM: number };

export function buildRouteIndex(points: readonly Coordinate[]): RouteIndex {
  const chunks: Chunk[] = [];
  let distanceM = 0;
  points.forEach((from, index) => {
    const to = points[index + 1];
    if (!to) return;
    const edge = { from, to, startDistanceM: distanceM, lengthM: getStepLengthM(from, to) };
    if (edge.lengthM === 0) return;
    distanceM += edge.lengthM;

    const chunk = chunks.at(-1);
    if (chunk && chunk.edges.length < EDGES_PER_CHUNK) {
      chunk.edges.push(edge);
      chunk.radiusM = Math.max(chunk.radiusM, getStepLengthM(chunk.center, to));
    } else {
      chunks.push({ center: from, radiusM: edge.lengthM, edges: [edge] });
    }
  });
  return { lengthM: distanceM, chunks };
}

/** Returns the nearest point of `edge`, and how far along the edge it is, in [0, 1]. */
function projectOntoEdge(position: Coordinate, { from, to, startDistanceM, lengthM }: Edge) {
  const lonScale = Math.cos(toRadians(position.lat));
  const edgeX = (to.lon - from.lon) * lonScale;
  const edgeY = to.lat - from.lat;
  const x = (position.lon - from.lon) * lonScale;
  const y = position.lat - from.lat;
  const fraction = clampValue((x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY), 0, 1);
  return {
    fraction,
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * (to.lon - from.lon),
    distanceM: startDistanceM + fraction * lengthM,
    offsetM: Math.hypot(x - fraction * edgeX, y - fraction * edgeY) * METRES_PER_LAT_DEGREE,
  };
}

/** Returns, in route order, a superset of the edges within `radiusM` and the nearest edge. */
function findNearbyEdges({ chunks }: RouteIndex, position: Coordinate, radiusM: number): Edge[] {
  const measuredChunks = chunks.map((chunk) => ({
    chunk,
    distanceM: getStepLengthM(chunk.center, position),
  }));
  const nearestCenterM = measuredChunks.reduce((minM, { distanceM }) => Math.min(minM, distanceM), Infinity);
  return measuredChunks
    .filter(({ chunk, distanceM }) => distanceM - chunk.radiusM <= Math.max(radiusM, nearestCenterM))
    .flatMap(({ chunk }) => chunk.edges);
}

/**
 * Returns the local minima of the distance from `position` to the route, nearest first: one for each time
 * that the route passes within `radiusM`. The nearest is included however far away it is.
 */
export function projectOntoRoute(index: RouteIndex, position: Coordinate, radiusM: number): Projection[] {
  const projections = findNearbyEdges(index, position, radiusM).map((edge) =>
    projectOntoEdge(position, edge),
  );
  return projections
    .filter(({ fraction }, edgeIndex) => {
      // A vertex between two edges is reported by the edge that ends at it.
      if (fraction === 0) return edgeIndex === 0;
      return fraction < 1 || (projections[edgeIndex + 1]?.fraction ?? 0) === 0;
    })
    .sort((first, second) => first.offsetM - second.offsetM)
    .filter(({ offsetM }, rank) => rank === 0 || offsetM <= radiusM);
}
