import { type Photo, photoSchema } from '../domain/photos/photo';
import type { RecordFormat, RecordStorage } from './recordStorage';
import { getWalkKeyPrefix } from './walkContentStorage';

const PHOTO_FORMAT: RecordFormat<Photo> = { version: 1, schema: photoSchema };

const getPhotoPrefix = (walkId: string) => `${getWalkKeyPrefix(walkId)}photos/`;
const getPhotoKey = (photo: Photo) => getPhotoPrefix(photo.walkId) + photo.id;

/** Stores one record for each photo. */
export function createPhotoStorage(records: RecordStorage) {
  return {
    /** Resolves to the valid photos, oldest first, and the number of invalid records. */
    async readPhotos(walkId: string): Promise<{ photos: Photo[]; invalidCount: number }> {
      const keys = await records.listKeys(getPhotoPrefix(walkId));
      const photos = await records.readRecords(keys, PHOTO_FORMAT);
      photos.sort((first, second) => first.timestampMs - second.timestampMs);
      return { photos, invalidCount: keys.length - photos.length };
    },

    hasPhoto: (photo: Photo) => records.hasRecord(getPhotoKey(photo)),
    writePhoto: (photo: Photo) => records.writeRecord(getPhotoKey(photo), PHOTO_FORMAT, photo),
    removePhoto: (photo: Photo) => records.removeRecords([getPhotoKey(photo)]),
  };
}
