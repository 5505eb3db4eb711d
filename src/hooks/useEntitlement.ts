import { useStore } from 'zustand';
import { useServices } from './useServices';

/** `isSubscriber` is true while a store subscription or an operator grant unlocks Fellmark Plus. */
export function useEntitlement(): { isSubscriber: boolean } {
  return { isSubscriber: useStore(useServices().entitlement.store, (state) => state.isSubscriber) };
}
