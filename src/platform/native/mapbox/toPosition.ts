import type { Coordinate } from '../../../domain/geo/coordinate';

/** Converts to a GeoJSON position, which has the longitude first. */
export function toPosition({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}
