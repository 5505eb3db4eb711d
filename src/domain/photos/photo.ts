import * as z from 'zod/mini';

/** Where and when the walker asked to add photos. `lat` and `lon` are null together. */
export const photoRequestSchema = z.object({
  walkId: z.string(),
  timestampMs: z.number(),
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
});

export const photoSchema = z.extend(photoRequestSchema, {
  id: z.string(),
  /** `<walkId>/<id>.<extension>`, relative to the photo directory, whose path iOS changes on an update. */
  uri: z.string(),
});

export type PhotoRequest = z.infer<typeof photoRequestSchema>;
export type Photo = z.infer<typeof photoSchema>;
