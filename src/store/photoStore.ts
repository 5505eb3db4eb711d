import { createStore } from 'zustand/vanilla';
import type { Photo, PhotoRequest } from '../domain/photos/photo';
import type { ImageSource, PickedImage } from '../platform/imagePicker';

/** 'damaged' means that some of the walk's photo records are invalid. */
export type WalkPhotos = { status: 'loading' | 'ready' | 'damaged' | 'failed'; photos: Photo[] };

export type PhotoProblem = { request: PhotoRequest } & (
  | { code: 'cameraDenied' }
  | { code: 'pickerFailed'; source: ImageSource }
  | { code: 'saveFailed'; unsavedImages: PickedImage[] }
);

type PhotoState = {
  /** Holds only the walks that a screen has asked for. */
  photosByWalkId: Partial<Record<string, WalkPhotos>>;
  /** The picker is open, or its images are being saved. */
  isAdding: boolean;
  problem: PhotoProblem | null;
};

export function createPhotoStore() {
  return createStore<PhotoState>(() => ({ photosByWalkId: {}, isAdding: false, problem: null }));
}
