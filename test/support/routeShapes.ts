import { offsetCoordinate } from '../../src/domain/geo/distance';
import type { PlannedRoute } from '../../src/domain/routes/plannedRoute';
import type { LocationFix, RoutePoint } from '../../src/domain/track';
import { TEST_START_MS } from './testTime';

/** Metres east and north of ORIGIN, and an optional altitude. */
export type LocalPoint = readonly [eastM: number, northM: number, altM?: number];

const ORIGIN = { lat: 54.45, lon: -3.2 };
const FIX_SPACING_M = 10;

/** 10 km and 600 m of ascent, which is 3 h by Naismith's rule. */
export const SUMMIT_AND_BACK: LocalPoint[] = [
  [0, 0, 100],
  [0, 5000, 700],
  [0, 0, 100],
];

/** In the notation of parsePoints. */
export const ROUTE_SHAPES = {
  line: '0,0 0,3000',
  outAndBack: '0,0 0,3000 0,0',
  square: '0,0 0,1000 1000,1000 1000,0 0,0',
  /** 8 km. It crosses itself at 0,1000, after 1 km and after 5 km. */
  figureOfEight: '0,0 0,2000 1000,2000 1000,1000 -1000,1000 -1000,0 0,0',
  /** 6 km: a 1 km stem, a 4 km loop, and the stem again. */
  loopOnStem: '0,0 0,2000 1000,2000 1000,1000 0,1000 0,0',
};

export function toRoutePoint([eastM, northM, altM]: LocalPoint): RoutePoint {
  return { ...offsetCoordinate(offsetCoordinate(ORIGIN, northM, 0), eastM, 90), altM: altM ?? null };
}

export function buildRoute(points: readonly LocalPoint[], name = 'High Fell'): PlannedRoute {
  return { name, points: points.map(toRoutePoint).map(({ lat, lon, altM }) => [lat, lon, altM]) };
}

/** Returns a fix every 10 m along `points`, at 1 m/s. */
export function buildFixesAlong(points: readonly LocalPoint[], startMs = TEST_START_MS): LocationFix[] {
  const positions = points.flatMap(([eastM, northM], index): LocalPoint[] => {
    const [nextEastM, nextNorthM] = points[index + 1] ?? [eastM, northM];
    const count = Math.max(1, Math.round(Math.hypot(nextEastM - eastM, nextNorthM - northM) / FIX_SPACING_M));
    return Array.from({ length: count }, (_, step) => [
      eastM + ((nextEastM - eastM) * step) / count,
      northM + ((nextNorthM - northM) * step) / count,
    ]);
  });
  return positions.map((position, index) => ({
    ...toRoutePoint(position),
    timestampMs: startMs + index * FIX_SPACING_M * 1000,
    hAccM: 5,
    vAccM: null,
    speedMps: 1,
  }));
}

function buildPointElements(tag: 'rtept' | 'trkpt', points: readonly LocalPoint[]): string {
  return points
    .map(toRoutePoint)
    .map(({ lat, lon, altM }) => `<${tag} lat="${lat}" lon="${lon}"><ele>${altM ?? ''}</ele></${tag}>`)
    .join('\n');
}

export function buildRouteElement(points: readonly LocalPoint[], name = 'High Fell'): string {
  return `<rte><name>${name}</name>${buildPointElements('rtept', points)}</rte>`;
}

export function buildSegmentedTrackElement(...segments: LocalPoint[][]): string {
  const elements = segments.map((points) => `<trkseg>${buildPointElements('trkpt', points)}</trkseg>`);
  return `<trk><name>High Fell</name>${elements.join('')}</trk>`;
}

/** Parses "0,0 0,500,120" as two LocalPoints. */
export function parsePoints(text: string): LocalPoint[] {
  return text.split(' ').map((pointText) => {
    const [eastM = 0, northM = 0, altM] = pointText.split(',').map(Number);
    return [eastM, northM, altM];
  });
}
