import * as z from 'zod/mini';
import { GRADIENT_BANDS } from '../domain/track/bands';
import { type Walk, walkDetailsSchema } from '../domain/walks/walk';
import type { RecordFormat, RecordStorage } from './recordStorage';

const bandSchema = z.enum(GRADIENT_BANDS);

export const summarySchema = z.extend(walkDetailsSchema, {
  stats: z.object({
    distanceM: z.number(),
    ascentM: z.number(),
    descentM: z.number(),
    maxAltM: z.nullable(z.number()),
    movingS: z.number(),
    totalS: z.number(),
    naismithS: z.number(),
    bands: z.record(bandSchema, z.object({ metres: z.number(), seconds: z.number() })),
  }),
  pointCount: z.int(),
  profile: z.array(z.tuple([z.number(), z.nullable(z.number()), bandSchema, z.boolean()])),
  outline: z.array(z.tuple([z.number(), z.number(), z.boolean()])),
});

type StoredSummary = z.infer<typeof summarySchema>;

const SUMMARY_PREFIX = 'walkSummary/';
const SUMMARY_FORMAT: RecordFormat<StoredSummary> = { version: 1, schema: summarySchema };

const LATEST_WALK_ID_KEY = 'latestWalkId';
const LATEST_WALK_ID_FORMAT: RecordFormat<string> = { version: 1, schema: z.string() };

const getSummaryKey = (walkId: string) => SUMMARY_PREFIX + walkId;

export function encodeSummary({ profile, outline, ...fields }: Walk): StoredSummary {
  return {
    ...fields,
    profile: profile.map(({ distanceM, altM, band, isSectionStart }) => [
      distanceM,
      altM,
      band,
      isSectionStart,
    ]),
    outline: outline.map(({ lat, lon, isSectionStart }) => [lat, lon, isSectionStart]),
  };
}

export function decodeSummary({ profile, outline, ...fields }: StoredSummary): Walk {
  return {
    ...fields,
    profile: profile.map(([distanceM, altM, band, isSectionStart]) => ({
      distanceM,
      altM,
      band,
      isSectionStart,
    })),
    outline: outline.map(([lat, lon, isSectionStart]) => ({ lat, lon, isSectionStart })),
  };
}

/** Stores one summary for each finished walk, and the ID of the latest so that a launch lists no keys. */
export function createWalkSummaryStorage(records: RecordStorage) {
  async function readSummaries(walkIds: string[]): Promise<Walk[]> {
    return (await records.readRecords(walkIds.map(getSummaryKey), SUMMARY_FORMAT)).map(decodeSummary);
  }

  return {
    readSummaries,

    /** Lists every walk that has a summary, valid or not. */
    async listWalkIds(): Promise<string[]> {
      return (await records.listKeys(SUMMARY_PREFIX)).map((key) => key.slice(SUMMARY_PREFIX.length));
    },

    async readSummary(walkId: string): Promise<Walk | null> {
      const summary = await records.readRecord(getSummaryKey(walkId), SUMMARY_FORMAT);
      return summary && decodeSummary(summary);
    },

    writeSummary: (walk: Walk) =>
      records.writeRecord(getSummaryKey(walk.id), SUMMARY_FORMAT, encodeSummary(walk)),
    removeSummary: (walkId: string) => records.removeRecords([getSummaryKey(walkId)]),

    /** Resolves to null when the latest walk's ID or its summary is absent or invalid. */
    async readLatestSummary(): Promise<Walk | null> {
      const walkIds = await records.readRecords([LATEST_WALK_ID_KEY], LATEST_WALK_ID_FORMAT);
      return (await readSummaries(walkIds))[0] ?? null;
    },

    writeLatestWalkId: (walkId: string) =>
      records.writeRecord(LATEST_WALK_ID_KEY, LATEST_WALK_ID_FORMAT, walkId),
    removeLatestWalkId: () => records.removeRecords([LATEST_WALK_ID_KEY]),
  };
}
