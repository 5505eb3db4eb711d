import { Mutex } from 'async-mutex';
import {
  type Entitlements,
  getAccessSource,
  type Grant,
  type Subscription,
} from '../domain/entitlement/entitlement';
import { subscribeToActivation } from '../platform/appLifecycle';
import { createGrantStorage, createSubscriptionStorage } from '../storage/singleRecordStorage';
import { createEntitlementStore } from '../store/entitlementStore';
import type { BaseDependencies } from './baseDependencies';

/** Expiry is polled: one long timer would miss wall-clock changes, and overflows after 24 days. */
const EXPIRY_POLL_INTERVAL_MS = 60_000;

/** Holds the last verified entitlements, and derives `isSubscriber` from them as time passes. */
export function createEntitlementService({ platform, records }: BaseDependencies) {
  const store = createEntitlementStore();
  const subscriptionStorage = createSubscriptionStorage(records);
  const grantStorage = createGrantStorage(records);
  const mutex = new Mutex();
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function updateAccess(changes: Partial<Entitlements> = {}): void {
    const accessSource = getAccessSource({ ...store.getState(), ...changes }, platform.clock.getNowMs());
    const isSubscriber = accessSource !== null;
    store.setState({ ...changes, accessSource, isSubscriber });

    clearTimeout(expiryTimer);
    if (isSubscriber) expiryTimer = setTimeout(() => updateAccess(), EXPIRY_POLL_INTERVAL_MS);
  }

  /** Loads both entitlements unless already loaded. One that cannot be read does not hide the other. */
  function loadEntitlements(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (store.getState().status === 'ready') return;
      const reads = await Promise.allSettled([
        subscriptionStorage.readRecord().then((subscription) => updateAccess({ subscription })),
        grantStorage.readRecord().then((grant) => updateAccess({ grant })),
      ]);
      store.setState({ status: reads.every((read) => read.status === 'fulfilled') ? 'ready' : 'failed' });
    });
  }

  return {
    store,
    loadEntitlements,

    /** On each return to the foreground, applies any expiry at once and retries a failed load. */
    startMonitoring(): void {
      subscribeToActivation(platform.lifecycle, () => {
        updateAccess();
        void loadEntitlements();
      });
    },

    /** Applies `subscription`, then stores it. If the write rejects, it still applies until the app exits. */
    saveSubscription(subscription: Subscription | null): Promise<void> {
      return mutex.runExclusive(() => {
        updateAccess({ subscription });
        return subscriptionStorage.writeRecord(subscription);
      });
    },

    /** Applies `grant`, then stores it. If the write rejects, it still applies until the app exits. */
    saveGrant(grant: Grant | null): Promise<void> {
      return mutex.runExclusive(() => {
        updateAccess({ grant });
        // Removing the record needs no free space, so a sign-out ends the grant even on a full disk.
        return grant ? grantStorage.writeRecord(grant) : grantStorage.removeRecord();
      });
    },
  };
}

export type EntitlementService = ReturnType<typeof createEntitlementService>;
