import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LoadStatus } from '../../../domain/loadStatus';
import { useServices } from '../../../hooks/useServices';

/** Returns a walk's summary, loading it on demand. If it does not exist, `status` is 'ready' with no `walk`. */
export function useWalkSummary(walkId: string) {
  const { store, loadWalk } = useServices().walks;
  const walk = useStore(store, (state) => state.walks.find(({ id }) => id === walkId));
  const [status, setStatus] = useState<LoadStatus>('loading');
  const isInStore = walk !== undefined;

  const loadSummary = useCallback(() => {
    loadWalk(walkId).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [loadWalk, walkId]);

  useEffect(() => {
    if (!isInStore) loadSummary();
  }, [isInStore, loadSummary]);

  return { walk, status, loadSummary };
}
