import type { DownloadProgress, MapDetails, SavedMap } from '../domain/offlineMaps/savedMap';

export interface MapDownload {
  /** Rejects once the download has failed. */
  getProgress(): Promise<DownloadProgress>;
}

/** The map's tile store. It also holds each map's details, so no map is listed without its tiles. */
export interface OfflineMaps {
  listMaps(): Promise<SavedMap[]>;
  /** Resolves once the download has started. `details.id` must not have been used before. */
  startDownload(details: MapDetails): Promise<MapDownload>;
  /** Also stops the map's download. An unknown `mapId` is ignored. */
  deleteMap(mapId: string): Promise<void>;
}
