import { createStore } from 'zustand/vanilla';

/** Holds unsaved text by draft key, so that it outlives a sheet that the PIN lock unmounts. */
export function createTextDraftStore() {
  return createStore<Partial<Record<string, string>>>(() => ({}));
}
