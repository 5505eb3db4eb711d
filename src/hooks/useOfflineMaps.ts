import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Loads and subscribes to the saved maps. The calling component re-renders on download progress. */
export function useOfflineMaps() {
  const { offlineMaps } = useServices();

  useEffect(() => {
    void offlineMaps.loadMaps();
  }, [offlineMaps]);

  return useStore(offlineMaps.store);
}
