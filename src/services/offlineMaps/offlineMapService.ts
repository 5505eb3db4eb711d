import { Mutex } from 'async-mutex';
import { INITIAL_PROGRESS, type MapDetails, type SavedMap } from '../../domain/offlineMaps/savedMap';
import type { OfflineMaps } from '../../platform/offlineMaps';
import type { Platform } from '../../platform/platform';
import {
  type ActiveDownload,
  createOfflineMapStore,
  type DownloadFailure,
} from '../../store/offlineMapStore';
import { pollDownload } from './pollDownload';

type MapRequest = Pick<MapDetails, 'planId' | 'title' | 'bounds'>;

type SaveOutcome = 'saved' | 'cancelled' | DownloadFailure;

/** Keeps the saved map areas. Downloads belong to the service, so they outlive the screen that starts them. */
export function createOfflineMapService({ platform }: { platform: Platform }) {
  const { clock, cryptography, network, offlineMaps } = platform;
  const store = createOfflineMapStore();
  const loadMutex = new Mutex();

  const isDownloading = (mapId: string) => store.getState().downloads.some(({ id }) => id === mapId);

  function getTileStore(): OfflineMaps {
    if (!offlineMaps) throw new Error('platform.offlineMaps is null: the build has no map token');
    return offlineMaps;
  }

  function setFailure(planId: string, failure: DownloadFailure | undefined): void {
    store.setState(({ failures }) => ({ failures: { ...failures, [planId]: failure } }));
  }

  function updateDownload(updatedDownload: ActiveDownload): void {
    store.setState(({ downloads }) => ({
      downloads: downloads.map((download) =>
        download.id === updatedDownload.id ? updatedDownload : download,
      ),
    }));
  }

  function removeDownload(mapId: string): void {
    store.setState(({ downloads }) => ({ downloads: downloads.filter(({ id }) => id !== mapId) }));
  }

  async function deleteMap(mapId: string): Promise<void> {
    await getTileStore().deleteMap(mapId);
    store.setState(({ maps }) => ({ maps: maps.filter(({ id }) => id !== mapId) }));
  }

  /** A map that cannot be discarded is listed at the next launch, where the walker can delete it. */
  const discardMap = (mapId: string) => deleteMap(mapId).catch(() => undefined);

  async function replacePlanMaps(savedMap: SavedMap): Promise<void> {
    const { maps } = store.getState();
    store.setState({ maps: [savedMap, ...maps] });
    await Promise.all(
      maps.filter(({ planId }) => planId === savedMap.planId).map(({ id }) => discardMap(id)),
    );
  }

  async function downloadMap(details: MapDetails): Promise<SaveOutcome> {
    if (!(await network.isOnline())) return 'offline';
    try {
      const finalProgress = await pollDownload(await getTileStore().startDownload(details), {
        isCancelled: () => !isDownloading(details.id),
        onProgress: async (progress) =>
          updateDownload({ ...details, ...progress, isOnline: await network.isOnline() }),
      });
      if (!finalProgress) return 'cancelled';
      await replacePlanMaps({ ...details, ...finalProgress });
      return 'saved';
    } catch {
      if (!isDownloading(details.id)) return 'cancelled';
      return (await network.isOnline()) ? 'failed' : 'offline';
    }
  }

  return {
    store,
    deleteMap,
    /** The download stops, and its tiles are deleted, at its next poll. */
    cancelDownload: removeDownload,

    /** Lists the saved maps unless already listed. A failure goes to `status`. It starts the map library. */
    loadMaps(): Promise<void> {
      return loadMutex.runExclusive(async () => {
        if (store.getState().status === 'ready') return;
        store.setState({ status: 'loading' });
        try {
          const maps = await getTileStore().listMaps();
          maps.sort((first, second) => second.savedAtMs - first.savedAtMs);
          store.setState({ status: 'ready', maps });
        } catch {
          store.setState({ status: 'failed' });
        }
      });
    },

    /** Downloads a plan's map, and only then deletes its earlier ones. Call it after loadMaps. Never rejects. */
    async saveMap(request: MapRequest): Promise<SaveOutcome> {
      const { downloads } = store.getState();
      if (downloads.some(({ planId }) => planId === request.planId)) return 'cancelled';

      const details = { ...request, id: cryptography.createUuid(), savedAtMs: clock.getNowMs() };
      store.setState({ downloads: [...downloads, { ...details, ...INITIAL_PROGRESS, isOnline: true }] });
      setFailure(request.planId, undefined);

      const outcome = await downloadMap(details);
      if (outcome === 'offline' || outcome === 'failed') setFailure(request.planId, outcome);
      removeDownload(details.id);
      if (outcome !== 'saved') await discardMap(details.id);
      return outcome;
    },
  };
}
