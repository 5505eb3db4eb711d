import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../domain/track/locationFix';

type PositionState = { bestFix: LocationFix | null };

export function createPositionStore() {
  return createStore<PositionState>(() => ({ bestFix: null }));
}
