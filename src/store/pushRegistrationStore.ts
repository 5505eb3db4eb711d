import { createStore } from 'zustand/vanilla';

/** 'pending' means that the server's device record does not match the setting yet. */
export type PushRegistrationStatus = 'synchronized' | 'pending' | 'denied';

export function createPushRegistrationStore() {
  return createStore<{ status: PushRegistrationStatus }>(() => ({ status: 'synchronized' }));
}
