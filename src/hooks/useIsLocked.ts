import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns whether the app is locked. Screens that remain open must hide stored walks, plans and contacts. */
export function useIsLocked(): boolean {
  return useStore(useServices().pin.store, (state) => state.isLocked);
}
