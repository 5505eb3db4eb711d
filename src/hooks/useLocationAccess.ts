import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LocationAccess } from '../platform/location';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

/** Android's quick settings switch location on and off with no event and no change of app state. */
const POLL_INTERVAL_MS = 5000;

/** Returns the location access and keeps it current while the screen is visible. It never prompts. */
export function useLocationAccess(): LocationAccess {
  const { store, refreshAccess } = useServices().locationAccess;
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isScreenVisible) return;
    void refreshAccess();
    const timer = setInterval(refreshAccess, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenVisible, refreshAccess]);

  return useStore(store, (state) => state.access);
}
