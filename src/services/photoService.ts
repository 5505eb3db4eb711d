import type { Photo, PhotoRequest } from '../domain/photos/photo';
import type { ImageSource, PickedImage } from '../platform/imagePicker';
import { createPhotoStorage } from '../storage/photoStorage';
import { createPhotoRequestStorage } from '../storage/singleRecordStorage';
import { createPhotoStore, type PhotoProblem, type WalkPhotos } from '../store/photoStore';
import type { BaseDependencies } from './baseDependencies';

/** Keeps the photos of walks, finished or not. docs/storage.md gives the write order. */
export function createPhotoService({ platform, records }: BaseDependencies) {
  const { cryptography, imagePicker, photoFiles } = platform;
  const store = createPhotoStore();
  const storage = createPhotoStorage(records);
  const requestStorage = createPhotoRequestStorage(records);

  const setProblem = (problem: PhotoProblem | null) => store.setState({ problem });

  async function readWalkPhotos(walkId: string): Promise<WalkPhotos> {
    try {
      const { photos, invalidCount } = await storage.readPhotos(walkId);
      return { status: invalidCount > 0 ? 'damaged' : 'ready', photos };
    } catch {
      return { status: 'failed', photos: [] };
    }
  }

  /** Reads a walk's photos into the store. A failure goes to their `status`. */
  async function loadPhotos(walkId: string): Promise<void> {
    const walkPhotos = await readWalkPhotos(walkId);
    store.setState(({ photosByWalkId }) => ({ photosByWalkId: { ...photosByWalkId, [walkId]: walkPhotos } }));
  }

  async function refreshPhotos(walkId: string): Promise<void> {
    if (store.getState().photosByWalkId[walkId]) await loadPhotos(walkId);
  }

  async function saveImage(request: PhotoRequest, image: PickedImage): Promise<void> {
    const id = cryptography.createUuid();
    const uri = `${request.walkId}/${id}.${image.extension}`;
    try {
      await photoFiles.copyFile(image.uri, uri);
      await storage.writePhoto({ ...request, id, uri, timestampMs: image.takenAtMs ?? request.timestampMs });
    } catch (error) {
      await photoFiles.removeFile(uri);
      throw error;
    }
    // A temporary file that fails to be deleted is in the cache, which the system clears.
    await imagePicker.releaseImage(image).catch(() => undefined);
  }

  /** Resolves to the number saved. The other images go to `problem`, so that they can be saved later. */
  async function saveImages(request: PhotoRequest, images: PickedImage[]): Promise<number> {
    const unsavedImages: PickedImage[] = [];
    for (const image of images) await saveImage(request, image).catch(() => unsavedImages.push(image));
    await refreshPhotos(request.walkId);
    if (unsavedImages.length > 0) setProblem({ code: 'saveFailed', request, unsavedImages });
    return images.length - unsavedImages.length;
  }

  async function pickImages(request: PhotoRequest, source: ImageSource): Promise<PickedImage[]> {
    // The stored request serves only recoverPendingPhotos, so failing to write or remove it is ignored.
    await requestStorage.writeRecord(request).catch(() => undefined);
    try {
      const result = await imagePicker.pickImages(source);
      if (result !== 'denied') return result;
      setProblem({ code: 'cameraDenied', request });
    } catch {
      setProblem({ code: 'pickerFailed', request, source });
    } finally {
      await requestStorage.removeRecord().catch(() => undefined);
    }
    return [];
  }

  return {
    store,
    loadPhotos,
    saveImages,
    clearProblem: () => setProblem(null),

    /** Opens `source` and resolves to the number of photos added. A failure goes to `problem`. */
    async addPhotos(request: PhotoRequest, source: ImageSource): Promise<number> {
      if (store.getState().isAdding) return 0;
      store.setState({ isAdding: true });
      const savedCount = await saveImages(request, await pickImages(request, source));
      store.setState({ isAdding: false });
      return savedCount;
    },

    /** Saves what the walker picked if Android ended the app while the camera or the library was open. */
    async recoverPendingPhotos(): Promise<void> {
      const request = await requestStorage.readRecord();
      if (!request) return;
      await saveImages(request, await imagePicker.getPendingImages());
      await requestStorage.removeRecord();
      // If only the activity was destroyed, the addPhotos call that it served may never settle.
      store.setState({ isAdding: false });
    },

    /** Removes the file first, so that an interruption leaves no image that the walker cannot see. */
    async deletePhoto(photo: Photo): Promise<void> {
      await photoFiles.removeFile(photo.uri);
      await storage.removePhoto(photo);
      await refreshPhotos(photo.walkId);
    },
  };
}
