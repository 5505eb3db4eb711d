import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { RouteEntry } from '../store/routeStore';
import { useServices } from './useServices';

const LOADING_ENTRY: RouteEntry = { status: 'loading', route: null };

/** Loads and subscribes to the stored route of a plan. */
export function usePlanRoute(planId: string): RouteEntry {
  const { routes } = useServices();
  const entry = useStore(routes.store, (state) => state.entries[planId]);

  useEffect(() => {
    if (!entry) void routes.loadRoute(planId);
  }, [entry, planId, routes]);

  return entry ?? LOADING_ENTRY;
}
