import type { Coordinate } from '../geo/coordinate';
import { interpolatePoint } from '../geo/interpolatePoint';
import type { RoutePoint } from '../track';
import { getStepLengthM } from '../track/stepMeasures';
import { projectOntoRoute, type RouteIndex } from './routeIndex';
import { OFF_ROUTE_OFFSET_M } from './routeProgress';

/** A circuit's ends are within both limits. A recording of one often starts late or stops early. */
const MAX_END_GAP = { lengthM: 600, fractionOfRoute: 0.1 };

/** Where isRetracedUpTo samples the route, as fractions of `distanceM`. */
const SAMPLE_FRACTIONS = [0.25, 0.5, 0.75];

/** Returns the position `distanceM` along `points` and the index of the point after it, or null past the end. */
function findSplit(points: RoutePoint[], distanceM: number) {
  let remainingM = distanceM;
  for (const [nextIndex, to] of points.entries()) {
    const from = points[nextIndex - 1] ?? to;
    const lengthM = getStepLengthM(from, to);
    if (remainingM < lengthM) return { point: interpolatePoint(from, to, remainingM / lengthM), nextIndex };
    remainingM -= lengthM;
  }
  return null;
}

/** Returns `points` from `distanceM` along them, through their two ends, and on to that position again. */
export function rotatePoints(points: RoutePoint[], distanceM: number): RoutePoint[] {
  const split = findSplit(points, distanceM);
  if (!split) return points;
  return [split.point, ...points.slice(split.nextIndex), ...points.slice(0, split.nextIndex), split.point];
}

function isCircuit(points: RoutePoint[], lengthM: number): boolean {
  const [first, last] = [points[0], points.at(-1)];
  const maxGapM = Math.min(MAX_END_GAP.lengthM, MAX_END_GAP.fractionOfRoute * lengthM);
  return first !== undefined && last !== undefined && getStepLengthM(first, last) <= maxGapM;
}

/** Returns whether the route comes back along its first `distanceM`, as an out-and-back does. */
function isRetracedUpTo(points: RoutePoint[], index: RouteIndex, distanceM: number): boolean {
  return SAMPLE_FRACTIONS.flatMap((fraction) => findSplit(points, fraction * distanceM) ?? []).every(
    ({ point }) =>
      projectOntoRoute(index, point, OFF_ROUTE_OFFSET_M).some((pass) => pass.distanceM > distanceM),
  );
}

/**
 * Returns how far along a route a walk that joins it at `position` starts and ends, or null if the walk keeps
 * the route's own ends. A retraced approach is kept, because nobody walks down it and back to complete a circuit.
 */
export function findRotationM(points: RoutePoint[], index: RouteIndex, position: Coordinate): number | null {
  const passes = projectOntoRoute(index, position, OFF_ROUTE_OFFSET_M);
  const [nearestPass] = passes;
  if (!nearestPass || !isCircuit(points, index.lengthM)) return null;
  const firstPassM = Math.min(...passes.map(({ distanceM }) => distanceM));
  return isRetracedUpTo(points, index, firstPassM) ? null : nearestPass.distanceM;
}
