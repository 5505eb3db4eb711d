import type { AppLifecycle } from '../../appLifecycle';
import { createMapboxLoader } from './createMapboxLoader';
import { createMapboxMaps } from './createMapboxMaps';
import { createMapboxOfflineMaps } from './createMapboxOfflineMaps';

/** Both capabilities are null without `accessToken`. The library is loaded once, when either is first used. */
export function createMapboxCapabilities(accessToken: string | undefined, lifecycle: AppLifecycle) {
  if (!accessToken) return { maps: null, offlineMaps: null };
  const loadMapbox = createMapboxLoader(accessToken);
  return { maps: createMapboxMaps(loadMapbox, lifecycle), offlineMaps: createMapboxOfflineMaps(loadMapbox) };
}
