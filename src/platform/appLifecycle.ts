import type { Unsubscribe } from './unsubscribe';

/** 'inactive' is iOS only: the app switcher, a system prompt or an incoming call. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

/** Calls `listener` each time the app becomes active. */
export function subscribeToActivation(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return lifecycle.subscribe((state) => {
    if (state === 'active') listener();
  });
}

/** Resolves at once if the app is active, and otherwise when it next becomes so. */
export function waitUntilActive(lifecycle: AppLifecycle): Promise<void> {
  if (lifecycle.getState() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribeToActivation(lifecycle, () => {
      unsubscribe();
      resolve();
    });
  });
}
