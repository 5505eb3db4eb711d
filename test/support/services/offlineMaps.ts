import type { SavedMap } from '../../../src/domain/offlineMaps/savedMap';
import { POLL_INTERVAL_MS } from '../../../src/services/offlineMaps/pollDownload';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { FAKE_DOWNLOAD_STEP_COUNT } from '../../fakes/fakeOfflineMaps';
import { HELVELLYN } from '../fixtures/coordinates';
import { buildPlan } from '../fixtures/plans';
import { storePlans } from './plans';

export const DOWNLOAD_DURATION_MS = FAKE_DOWNLOAD_STEP_COUNT * POLL_INTERVAL_MS;

export const PINNED_PLAN = buildPlan({ destinationCoordinate: HELVELLYN });

/** Returns a platform that holds PINNED_PLAN and `maps` for its next launch. */
export async function storePinnedPlan(...maps: SavedMap[]): Promise<FakePlatform> {
  const platform = await storePlans(PINNED_PLAN);
  await Promise.all(maps.map(platform.offlineMaps!.storeMap));
  return platform;
}
