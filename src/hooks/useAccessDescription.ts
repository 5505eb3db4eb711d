import { useStore } from 'zustand';
import { describeAccess } from '../domain/entitlement/describeAccess';
import { useServices } from './useServices';

/** Returns describeAccess for the stored entitlements at the current time. */
export function useAccessDescription(): string | null {
  const { entitlement, platform } = useServices();
  return useStore(entitlement.store, (state) => describeAccess(state, platform.clock.getNowMs()));
}
