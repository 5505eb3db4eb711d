import type { Unsubscribe } from './unsubscribe';

/** 'inactive' is iOS only: the app switcher, a system prompt or an incoming call. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

/** Resolves once the app is in the foreground. */
export function waitUntilActive(lifecycle: AppLifecycle): Promise<void> {
  if (lifecycle.getState() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}
