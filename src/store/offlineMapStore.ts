import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { SavedMap } from '../domain/offlineMaps/savedMap';

export type ActiveDownload = SavedMap & { isOnline: boolean };

export type DownloadFailure = 'offline' | 'failed';

type OfflineMapState = {
  status: LoadStatus;
  /** Newest first, without those in `downloads`. */
  maps: SavedMap[];
  /** At most one for each plan. */
  downloads: ActiveDownload[];
  /** Why the latest download failed, by plan ID. */
  failures: Partial<Record<string, DownloadFailure>>;
};

export function createOfflineMapStore() {
  return createStore<OfflineMapState>(() => ({ status: 'loading', maps: [], downloads: [], failures: {} }));
}
