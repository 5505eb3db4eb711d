import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { WalkPhotos } from '../store/photoStore';
import { useServices } from './useServices';

const UNLOADED_PHOTOS: WalkPhotos = { status: 'loading', photos: [] };

export function useWalkPhotos(walkId: string): WalkPhotos {
  const { photos } = useServices();
  useEffect(() => void photos.loadPhotos(walkId), [photos, walkId]);
  return useStore(photos.store, (state) => state.photosByWalkId[walkId] ?? UNLOADED_PHOTOS);
}
