import * as z from 'zod/mini';
import { type Photo, photoSchema } from '../domain/photos/photo';
import { planSchema } from '../domain/plans/plan';
import { plannedRouteSchema } from '../domain/routes/plannedRoute';
import { displaySettingsSchema } from '../domain/settings/settings';
import { markSchema } from '../domain/walks/walk';
import { pointTupleSchema } from './walkContentStorage';
import { summarySchema } from './walkSummaryStorage';

/** The entries embed the stored record formats, so a change to any of those needs a new version here. */
export const BACKUP_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'fellmark-backup.json';
export const getWalkEntryName = (walkId: string) => `walks/${walkId}.json`;
export const getPlanEntryName = (planId: string) => `plans/${planId}.json`;
export const getPhotoEntryName = (photo: Photo) => `photos/${photo.uri}`;

/** At up to three bytes a character, this stays under the 2 MB that Android can read back. */
const MAX_RECORD_LENGTH = 600_000;

const isStorable = (record: unknown) => JSON.stringify(record).length <= MAX_RECORD_LENGTH;
const isTimestamp = (timestampMs: number) => !Number.isNaN(new Date(timestampMs).getTime());
const isOnEarth = ({ lat, lon }: { lat: number | null; lon: number | null }) =>
  Math.abs(lat ?? 0) <= 90 && Math.abs(lon ?? 0) <= 180;

/** IDs become parts of storage keys and file paths. */
const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const timestampSchema = z.number().check(z.refine(isTimestamp));

export const manifestVersionSchema = z.object({ version: z.int() });

export const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  settings: displaySettingsSchema,
  walkIds: z.array(idSchema),
  planIds: z.array(idSchema),
});

/** Returns the stored formats, narrowed for data from outside the app that must all belong to `walkId`. */
export function createWalkEntrySchema(walkId: string) {
  const childFields = { id: idSchema, walkId: z.literal(walkId), timestampMs: timestampSchema };
  const uri = z.string().check(z.startsWith(`${walkId}/`), z.regex(/^[\w-]+\/[\w-]{1,64}\.\w{3,4}$/));
  return z.object({
    summary: z
      .extend(summarySchema, {
        id: z.literal(walkId),
        startedAtMs: timestampSchema,
        endedAtMs: timestampSchema,
      })
      .check(z.refine(isStorable)),
    points: z.array(
      pointTupleSchema.check(
        z.refine(([timestampS, lat, lon]) => isTimestamp(timestampS * 1000) && isOnEarth({ lat, lon })),
      ),
    ),
    marks: z.array(z.extend(markSchema, childFields).check(z.refine(isOnEarth), z.refine(isStorable))),
    photos: z.array(z.extend(photoSchema, { ...childFields, uri }).check(z.refine(isOnEarth))),
  });
}

export function createPlanEntrySchema(planId: string) {
  return z.object({
    plan: z
      .extend(planSchema, { id: z.literal(planId), startAtMs: timestampSchema, dueBackAtMs: timestampSchema })
      .check(z.refine(isStorable)),
    route: z.nullable(plannedRouteSchema.check(z.refine(isStorable))),
  });
}

export type Manifest = z.infer<typeof manifestSchema>;
export type WalkEntry = z.infer<ReturnType<typeof createWalkEntrySchema>>;
export type PlanEntry = z.infer<ReturnType<typeof createPlanEntrySchema>>;
