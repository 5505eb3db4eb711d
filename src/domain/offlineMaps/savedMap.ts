import * as z from 'zod/mini';
import { formatFileSize, type Units } from '../format';
import { formatAreaSize, getAreaSize } from './mapArea';

export const mapDetailsSchema = z.object({
  /** Unique to one download, so that a plan keeps its previous map until the next is complete. */
  id: z.string(),
  planId: z.string(),
  title: z.string(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  savedAtMs: z.number(),
});

/** The fields that are stored with a map's tiles. */
export type MapDetails = z.infer<typeof mapDetailsSchema>;

/** `fraction` is in [0, 1]. */
export type DownloadProgress = { fraction: number; sizeBytes: number; isComplete: boolean };

/** A map is incomplete when the process ended during its download. */
export type SavedMap = MapDetails & DownloadProgress;

export const INITIAL_PROGRESS: DownloadProgress = { fraction: 0, sizeBytes: 0, isComplete: false };

/** Returns the plan's newest complete map, or else its newest incomplete one. `maps` must be newest first. */
export function selectPlanMap(maps: readonly SavedMap[], planId: string): SavedMap | undefined {
  const planMaps = maps.filter((map) => map.planId === planId);
  return planMaps.find((map) => map.isComplete) ?? planMaps[0];
}

/** Formats as "16 × 12 km · 24.0 MB". */
export function formatMapSize(map: SavedMap, units: Units): string {
  return `${formatAreaSize(getAreaSize(map.bounds), units)} · ${formatFileSize(map.sizeBytes)}`;
}
