import { createStore } from 'zustand/vanilla';
import type { LocationAccess } from '../platform/location';

export function createLocationAccessStore() {
  return createStore<{ access: LocationAccess }>(() => ({ access: 'undetermined' }));
}
