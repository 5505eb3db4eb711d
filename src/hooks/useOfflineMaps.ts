import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Loads and follows the saved maps. The calling component renders again with each download's progress. */
export function useOfflineMaps() {
  const { offlineMaps } = useServices();

  useEffect(() => {
    void offlineMaps.loadMaps();
  }, [offlineMaps]);

  return useStore(offlineMaps.store);
}
