import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { calculatePace, type Pace } from '../domain/routes/pace';
import { useServices } from './useServices';

/** Loads the history and returns the walker's pace, which is the typical one until it has loaded. */
export function usePace(): Pace {
  const { store, loadHistory } = useServices().walks;
  const walks = useStore(store, (state) => state.walks);

  useEffect(() => void loadHistory(), [loadHistory]);

  return useMemo(() => calculatePace(walks.map(({ stats }) => stats)), [walks]);
}
