import { millisecondsInMinute } from 'date-fns/constants';
import type { Platform } from '../../../src/platform/platform';
import { createServices } from '../../../src/services/createServices';
import { buildPickedImage } from '../../fakes/fakeImagePicker';
import { SCAFELL_PIKE } from '../fixtures/coordinates';
import { TEST_START_MS } from '../testTime';

/** Stores `photoCount` photos, pinned to Scafell Pike and taken a minute apart from TEST_START_MS. */
export async function storePhotos(platform: Platform, walkId: string, photoCount: number): Promise<void> {
  const images = Array.from({ length: photoCount }, (_, index) =>
    buildPickedImage(`image-${index}`, TEST_START_MS + index * millisecondsInMinute),
  );
  const request = { walkId, timestampMs: TEST_START_MS, ...SCAFELL_PIKE };
  await createServices(platform).photos.saveImages(request, images);
}

/** Reads a walk's photos as a new launch would. */
export async function readStoredPhotos(platform: Platform, walkId: string) {
  const { photos } = createServices(platform);
  await photos.loadPhotos(walkId);
  return photos.store.getState().photosByWalkId[walkId]!.photos;
}
