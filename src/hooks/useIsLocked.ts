import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns whether the PIN gate is up. Screens that stay open then must hide stored walks, plans and contacts. */
export function useIsLocked(): boolean {
  return useStore(useServices().pin.store, (state) => state.isLocked);
}
