import * as z from 'zod/mini';
import { routeProgressSchema } from '../domain/routes/routeProgress';
import type { RecordFormat, RecordStorage } from './recordStorage';

/** `walkId` and `routeLengthM` identify the walk and the route that `progress` belongs to. */
const storedProgressSchema = z.object({
  walkId: z.string(),
  routeLengthM: z.number(),
  rotationM: z.nullable(z.number()),
  progress: routeProgressSchema,
});

type StoredProgress = z.infer<typeof storedProgressSchema>;

const PROGRESS_KEY = 'routeProgress';
const PROGRESS_FORMAT: RecordFormat<StoredProgress> = { version: 1, schema: storedProgressSchema };

export function readRouteProgress(records: RecordStorage): Promise<StoredProgress | null> {
  return records.readRecord(PROGRESS_KEY, PROGRESS_FORMAT);
}

export function writeRouteProgress(records: RecordStorage, stored: StoredProgress): Promise<void> {
  return records.writeRecord(PROGRESS_KEY, PROGRESS_FORMAT, stored);
}

export function removeRouteProgress(records: RecordStorage): Promise<void> {
  return records.removeRecords([PROGRESS_KEY]);
}
