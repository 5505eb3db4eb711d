import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Units } from '../domain/format';
import { useServices } from './useServices';

/** Returns the walker's units, for the functions of domain/format. */
export function useUnits(): Units {
  const { store, getUnits } = useServices().settings;
  return useStore(store, useShallow(getUnits));
}
