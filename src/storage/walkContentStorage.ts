import * as z from 'zod/mini';
import type { TrackPoint } from '../domain/track/trackTypes';
import { type Mark, markSchema } from '../domain/walks/walk';
import type { RecordFormat, RecordStorage } from './recordStorage';

export type WalkContent = {
  points: TrackPoint[];
  /** Oldest first. */
  marks: Mark[];
  /** Some records are absent or failed validation, so points or marks are missing. */
  isDamaged: boolean;
};

export const pointTupleSchema = z.tuple([
  z.number(), // timestampS
  z.number(), // lat
  z.number(), // lon
  z.nullable(z.number()), // altM
  z.number(), // hAccM
  z.nullable(z.number()), // vAccM
  z.nullable(z.number()), // speedMps
  z.number(), // sectionIndex
]);

type PointTuple = z.infer<typeof pointTupleSchema>;

const CHUNK_FORMAT: RecordFormat<PointTuple[]> = { version: 1, schema: z.array(pointTupleSchema) };
const MARK_FORMAT: RecordFormat<Mark> = { version: 1, schema: markSchema };

/** Ten minutes of walking, about 6 KB. */
const POINTS_PER_CHUNK = 120;

const EMPTY_TRACK = { storedPointCount: 0, nextChunkIndex: 0 };

const CONTENT_PREFIX = 'walk/';

/** Every record under this prefix is removed with the walk. */
export const getWalkKeyPrefix = (walkId: string) => `${CONTENT_PREFIX}${walkId}/`;

const getChunkPrefix = (walkId: string) => `${getWalkKeyPrefix(walkId)}points/`;
const getMarkPrefix = (walkId: string) => `${getWalkKeyPrefix(walkId)}marks/`;
const getMarkKey = (mark: Mark) => getMarkPrefix(mark.walkId) + mark.id;

export function encodePoint(point: TrackPoint): PointTuple {
  const { timestampMs, lat, lon, altM, hAccM, vAccM, speedMps, sectionIndex } = point;
  return [timestampMs / 1000, lat, lon, altM, hAccM, vAccM, speedMps, sectionIndex];
}

export function decodePoint(tuple: PointTuple): TrackPoint {
  const [timestampS, lat, lon, altM, hAccM, vAccM, speedMps, sectionIndex] = tuple;
  return { timestampMs: timestampS * 1000, lat, lon, altM, hAccM, vAccM, speedMps, sectionIndex };
}

/** Stores the points and marks of walks, finished or not. */
export function createWalkContentStorage(records: RecordStorage) {
  return {
    /**
     * Also returns the first chunk index that is free, from which a recovered walk continues.
     * @param pointCount That of a finished walk. Points beyond it remain from a failed deletion of an earlier copy.
     */
    async readContent(
      walkId: string,
      pointCount?: number,
    ): Promise<WalkContent & { nextChunkIndex: number }> {
      const keys = await records.listKeys(getWalkKeyPrefix(walkId));
      const chunkPrefix = getChunkPrefix(walkId);
      const chunkIndices = keys
        .filter((key) => key.startsWith(chunkPrefix))
        .map((key) => Number(key.slice(chunkPrefix.length)))
        .sort((first, second) => first - second);
      const chunkKeys = chunkIndices.map((chunkIndex) => chunkPrefix + chunkIndex);
      const markKeys = keys.filter((key) => key.startsWith(getMarkPrefix(walkId)));

      const chunks = await records.readRecords(chunkKeys, CHUNK_FORMAT);
      const marks = await records.readRecords(markKeys, MARK_FORMAT);
      const points = chunks.flat().slice(0, pointCount).map(decodePoint);
      const hasInvalidRecord = chunks.length < chunkKeys.length || marks.length < markKeys.length;
      return {
        points,
        marks: marks.sort((first, second) => first.timestampMs - second.timestampMs),
        isDamaged: hasInvalidRecord || points.length < (pointCount ?? 0),
        nextChunkIndex: (chunkIndices.at(-1) ?? -1) + 1,
      };
    },

    /**
     * Creates a function that takes all of a walk's points so far and writes only the chunks that have changed.
     * Calls must not overlap. After a rejection, the next call continues from the chunk that failed.
     */
    createPointWriter(walkId: string, { storedPointCount, nextChunkIndex } = EMPTY_TRACK) {
      let chunkIndex = nextChunkIndex;
      let chunkStartIndex = storedPointCount;

      return async function writePoints(points: readonly TrackPoint[]): Promise<void> {
        while (chunkStartIndex < points.length) {
          const chunk = points.slice(chunkStartIndex, chunkStartIndex + POINTS_PER_CHUNK);
          await records.writeRecord(
            getChunkPrefix(walkId) + chunkIndex,
            CHUNK_FORMAT,
            chunk.map(encodePoint),
          );
          if (chunk.length < POINTS_PER_CHUNK) return;
          chunkIndex += 1;
          chunkStartIndex += POINTS_PER_CHUNK;
        }
      };
    },

    writeMark: (mark: Mark) => records.writeRecord(getMarkKey(mark), MARK_FORMAT, mark),
    removeMark: (mark: Mark) => records.removeRecords([getMarkKey(mark)]),

    async removeContent(walkId: string): Promise<void> {
      await records.removeRecords(await records.listKeys(getWalkKeyPrefix(walkId)));
    },

    /** Lists every walk that has any record under its prefix. */
    async listWalkIds(): Promise<string[]> {
      const keys = await records.listKeys(CONTENT_PREFIX);
      const idStartIndex = CONTENT_PREFIX.length;
      return [...new Set(keys.map((key) => key.slice(idStartIndex, key.indexOf('/', idStartIndex))))];
    },
  };
}
