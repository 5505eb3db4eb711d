import * as z from 'zod/mini';

export const latSchema = z.number().check(z.gte(-90), z.lte(90));
export const lonSchema = z.number().check(z.gte(-180), z.lte(180));
export const coordinateSchema = z.object({ lat: latSchema, lon: lonSchema });

/** A WGS84 position in decimal degrees. */
export type Coordinate = { lat: number; lon: number };
