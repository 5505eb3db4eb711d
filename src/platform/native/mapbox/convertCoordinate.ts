import type { Coordinate } from '../../../domain/geo/coordinate';

/** Converts to a GeoJSON position, which has the longitude first. */
export function convertCoordinate({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}
