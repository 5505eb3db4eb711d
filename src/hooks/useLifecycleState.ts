import { useSyncExternalStore } from 'react';
import type { LifecycleState } from '../platform/appLifecycle';
import { useServices } from './useServices';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices().platform;
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
