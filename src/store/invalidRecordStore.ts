import { createStore } from 'zustand/vanilla';

/** Holds the keys of stored records that failed validation since launch. */
export function createInvalidRecordStore() {
  return createStore<{ keys: ReadonlySet<string> }>(() => ({ keys: new Set() }));
}
