import { type Bounds, getBounds, getBoundsCenter } from '../drawing/bounds';
import { convertMetres, formatNumber, type Units } from '../format';
import type { Coordinate } from '../geo/coordinate';
import { getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '../geo/distance';

type AreaSize = { widthM: number; heightM: number };

export type MapArea = {
  source: 'pin' | 'route';
  /** The bounds to download. */
  bounds: Bounds;
  /** The bounds that a saved map must contain. They have half the margin, so a small edit needs no download. */
  requiredBounds: Bounds;
};

export const MAX_AREA_SIZE: AreaSize = { widthM: 50_000, heightM: 50_000 };

/** A pin is usually on the summit, so its margin has to include the approach. */
const MARGINS_M = { pin: 8000, route: 2000 };

function padBounds(bounds: Bounds, marginM: number): Bounds {
  const latMarginDeg = marginM / METRES_PER_LAT_DEGREE;
  const lonMarginDeg = marginM / getMetresPerLonDegree(getBoundsCenter(bounds).lat);
  return {
    south: Math.max(-90, bounds.south - latMarginDeg),
    west: Math.max(-180, bounds.west - lonMarginDeg),
    north: Math.min(90, bounds.north + latMarginDeg),
    east: Math.min(180, bounds.east + lonMarginDeg),
  };
}

/** Returns the area around a plan's `route` and `pin`, or null when it has neither. */
export function getMapArea(pin: Coordinate | null, route: readonly Coordinate[]): MapArea | null {
  const contentBounds = getBounds(pin ? [...route, pin] : route);
  if (!contentBounds) return null;
  const source = route.length > 0 ? 'route' : 'pin';
  return {
    source,
    bounds: padBounds(contentBounds, MARGINS_M[source]),
    requiredBounds: padBounds(contentBounds, MARGINS_M[source] / 2),
  };
}

export function getAreaSize(bounds: Bounds): AreaSize {
  return {
    widthM: (bounds.east - bounds.west) * getMetresPerLonDegree(getBoundsCenter(bounds).lat),
    heightM: (bounds.north - bounds.south) * METRES_PER_LAT_DEGREE,
  };
}

export function isAreaTooLarge(bounds: Bounds): boolean {
  const { widthM, heightM } = getAreaSize(bounds);
  return widthM > MAX_AREA_SIZE.widthM || heightM > MAX_AREA_SIZE.heightM;
}

export function isAreaCovered({ requiredBounds }: MapArea, savedBounds: Bounds): boolean {
  return (
    savedBounds.south <= requiredBounds.south &&
    savedBounds.west <= requiredBounds.west &&
    savedBounds.north >= requiredBounds.north &&
    savedBounds.east >= requiredBounds.east
  );
}

/** Formats as "16 × 12 km", with no-break spaces. */
export function formatAreaSize({ widthM, heightM }: AreaSize, { distanceUnit }: Units): string {
  const formatSide = (sideM: number) => formatNumber(convertMetres(sideM, distanceUnit));
  return [formatSide(widthM), '×', formatSide(heightM), distanceUnit].join('\u00A0');
}
