import { INITIAL_PROGRESS, type MapDetails, type SavedMap } from '../../src/domain/offlineMaps/savedMap';
import type { Network } from '../../src/platform/network';
import type { MapDownload } from '../../src/platform/offlineMaps';
import { waitForDelay } from '../../src/services/async/waitForDelay';
import { type addFailureSwitches, createFakeStorage } from './fakeStorage';

/** A download advances by one step each time that its progress is read. */
export const FAKE_DOWNLOAD_STEP_COUNT = 10;
const STALL_STEP_COUNT = 6;
const STEP_SIZE_BYTES = 2_400_000;

/** Simulates a tile store in `storage`, whose failure switches make listing and deleting fail. */
export function createFakeOfflineMaps(
  network: Network,
  storage: ReturnType<typeof addFailureSwitches> = createFakeStorage(),
) {
  const offlineMaps = {
    downloadBehavior: 'working' as 'working' | 'stall' | 'error',
    listingDelayMs: 0,
    failures: storage.failures,
    storeMap: (map: SavedMap) => storage.setItem(map.id, JSON.stringify(map)),
    deleteMap: (mapId: string) => storage.removeItem(mapId),

    async listMaps(): Promise<SavedMap[]> {
      const { listingDelayMs } = offlineMaps;
      if (listingDelayMs > 0) await waitForDelay(listingDelayMs);
      const entries = await storage.multiGet(await storage.getAllKeys());
      return entries.map(([, text]) => JSON.parse(String(text)) as SavedMap);
    },

    async startDownload(details: MapDetails): Promise<MapDownload> {
      let stepCount = 0;
      await offlineMaps.storeMap({ ...details, ...INITIAL_PROGRESS });
      return {
        async getProgress() {
          if (offlineMaps.downloadBehavior === 'error') throw new Error('Simulated download failure');
          const isStalled = offlineMaps.downloadBehavior === 'stall' && stepCount >= STALL_STEP_COUNT;
          if (!isStalled && (await network.isOnline())) stepCount += 1;
          const fraction = stepCount / FAKE_DOWNLOAD_STEP_COUNT;
          const progress = { fraction, sizeBytes: stepCount * STEP_SIZE_BYTES, isComplete: fraction === 1 };
          await offlineMaps.storeMap({ ...details, ...progress });
          return progress;
        },
      };
    },
  };
  return offlineMaps;
}

export type FakeOfflineMaps = ReturnType<typeof createFakeOfflineMaps>;
