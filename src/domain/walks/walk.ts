import { getHours } from 'date-fns/getHours';
import * as z from 'zod/mini';
import type { TrackStats, TrackVertex } from '../track/trackTypes';

export const MAX_TITLE_LENGTH = 80;
export const MAX_MARK_TEXT_LENGTH = 2000;

export const MARK_TYPES = ['summit', 'viewpoint', 'hazard', 'gate', 'water', 'rest', 'note'] as const;

export const markSchema = z.object({
  id: z.string(),
  walkId: z.string(),
  type: z.enum(MARK_TYPES),
  text: z.nullable(z.string()),
  timestampMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  altM: z.nullable(z.number()),
});

export type Mark = z.infer<typeof markSchema>;
export type MarkType = Mark['type'];

/** The fields of a finished walk that are not calculated from its points. */
export const walkDetailsSchema = z.object({
  id: z.string(),
  title: z.string(),
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  planId: z.nullable(z.string()),
});

export type WalkDetails = z.infer<typeof walkDetailsSchema>;

export type ProfileVertex = Pick<TrackVertex, 'distanceM' | 'altM' | 'band' | 'isSectionStart'>;
export type OutlineVertex = Pick<TrackVertex, 'lat' | 'lon' | 'isSectionStart'>;

/** The summary of a finished walk: all that a list draws, so that lists read no points. */
export type Walk = WalkDetails & {
  stats: TrackStats;
  /** How many points the walk had when it was finished, which reveals any that are lost later. */
  pointCount: number;
  profile: ProfileVertex[];
  outline: OutlineVertex[];
};

export const currentWalkSchema = z.extend(z.omit(walkDetailsSchema, { endedAtMs: true }), {
  /** 'paused' is a manual pause. An automatic pause is derived from the points. */
  status: z.enum(['recording', 'paused']),
  /** Increments on each resume. */
  sectionIndex: z.int(),
});

/** The walk that has been started and not yet finished. */
export type CurrentWalk = z.infer<typeof currentWalkSchema>;

export function getDefaultTitle(startedAtMs: number): string {
  const hour = getHours(startedAtMs);
  if (hour < 4 || hour >= 21) return 'Night walk';
  if (hour < 12) return 'Morning walk';
  return hour < 17 ? 'Afternoon walk' : 'Evening walk';
}

export function createCurrentWalk(id: string, startedAtMs: number): CurrentWalk {
  return {
    id,
    title: getDefaultTitle(startedAtMs),
    startedAtMs,
    planId: null,
    status: 'recording',
    sectionIndex: 0,
  };
}
