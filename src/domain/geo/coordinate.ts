/** A WGS84 position in decimal degrees. */
export type Coordinate = { lat: number; lon: number };
