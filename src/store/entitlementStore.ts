import { createStore } from 'zustand/vanilla';
import type { AccessSource, Entitlements } from '../domain/entitlement/entitlement';
import type { LoadStatus } from '../domain/loadStatus';

type EntitlementState = Entitlements & {
  status: LoadStatus;
  accessSource: AccessSource | null;
  isSubscriber: boolean;
};

export function createEntitlementStore() {
  return createStore<EntitlementState>(() => ({
    status: 'loading',
    subscription: null,
    grant: null,
    accessSource: null,
    isSubscriber: false,
  }));
}
