import * as z from 'zod/mini';
import {
  type DownloadProgress,
  INITIAL_PROGRESS,
  type MapDetails,
  mapDetailsSchema,
  type SavedMap,
} from '../../../domain/offlineMaps/savedMap';
import type { MapDownload, OfflineMaps } from '../../offlineMaps';
import type { Mapbox, MapboxLoader } from './createMapboxLoader';
import { getStyleUrl } from './getStyleUrl';

type OfflinePack = Awaited<ReturnType<Mapbox['offlineManager']['getPacks']>>[number];
type PackStatus = Awaited<ReturnType<OfflinePack['status']>>;

/** The SDK downloads whole batches of zoom levels: 0–5, 6–10, 11–14 and 15–16. The map follows a walker at 14. */
const ZOOM_RANGE = { minZoom: 6, maxZoom: 14 };

const packMetadataSchema = z.object({ details: z.string() });

/** Ignores `state` and `percentage`, which are "complete" and NaN while both resource counts are 0. */
function convertStatus(status: PackStatus): DownloadProgress {
  const { completedResourceCount, requiredResourceCount, completedResourceSize } = status;
  const fraction = requiredResourceCount > 0 ? completedResourceCount / requiredResourceCount : 0;
  return { fraction, sizeBytes: completedResourceSize, isComplete: fraction === 1 };
}

function parseDetails(pack: OfflinePack): MapDetails | null {
  try {
    const { details } = packMetadataSchema.parse(pack.metadata);
    return mapDetailsSchema.parse(JSON.parse(details));
  } catch {
    return null;
  }
}

/** Resolves to null for a pack with invalid details, so that the others are still listed. */
async function readSavedMap(pack: OfflinePack): Promise<SavedMap | null> {
  const details = parseDetails(pack);
  return details && { ...details, ...convertStatus(await pack.status()) };
}

async function startPackDownload(mapbox: Mapbox, details: MapDetails): Promise<MapDownload> {
  const { south, west, north, east } = details.bounds;
  let eventProgress = INITIAL_PROGRESS;
  let errorMessage: string | null = null;

  await mapbox.offlineManager.createPack(
    {
      ...ZOOM_RANGE,
      name: details.id,
      styleURL: getStyleUrl(mapbox),
      bounds: [
        [east, north],
        [west, south],
      ],
      // One string passes through both platforms' metadata conversions unchanged.
      metadata: { details: JSON.stringify(details) },
    },
    (_pack, status) => {
      eventProgress = convertStatus(status);
    },
    (_pack, error) => {
      errorMessage = error.message;
    },
  );
  const pack = await mapbox.offlineManager.getPack(details.id);

  return {
    async getProgress() {
      if (errorMessage !== null) throw new Error(`Download of pack "${details.id}" failed: ${errorMessage}`);

      // The stored status decides completion, because a pack whose tiles are all cached may send no event.
      // It rejects until the SDK has created the pack's tile region.
      const storedProgress = (await pack?.status().then(convertStatus, () => null)) ?? INITIAL_PROGRESS;
      const isEventNewer = !storedProgress.isComplete && eventProgress.sizeBytes > storedProgress.sizeBytes;
      return isEventNewer ? { ...eventProgress, isComplete: false } : storedProgress;
    },
  };
}

export function createMapboxOfflineMaps(loadMapbox: MapboxLoader): OfflineMaps {
  return {
    async listMaps() {
      const { offlineManager } = await loadMapbox();
      const maps = await Promise.all((await offlineManager.getPacks()).map(readSavedMap));
      return maps.filter((map) => map !== null);
    },

    startDownload: async (details) => startPackDownload(await loadMapbox(), details),

    async deleteMap(mapId) {
      const { offlineManager } = await loadMapbox();
      offlineManager.unsubscribe(mapId);
      // Removing a tile region cancels its download. pack.pause() cannot, once status() has dropped its handle.
      await offlineManager.deletePack(mapId);
    },
  };
}
