import { getAngleDifferenceDeg } from '../geo/angles';
import type { Coordinate } from '../geo/coordinate';
import { getRange } from '../math';

/** In degrees. Across the antimeridian, `west` or `east` passes ±180 so that west ≤ east. */
export type Bounds = { south: number; west: number; north: number; east: number };

/** Returns null when `coordinates` is empty. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds | null {
  const firstLon = coordinates[0]?.lon ?? 0;
  const lats = getRange(coordinates.map(({ lat }) => lat));
  const lons = getRange(coordinates.map(({ lon }) => firstLon + getAngleDifferenceDeg(firstLon, lon)));
  return lats && lons && { south: lats.min, west: lons.min, north: lats.max, east: lons.max };
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
