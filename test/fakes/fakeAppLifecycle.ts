import type { LifecycleState } from '../../src/platform/appLifecycle';
import { createEmitter } from './createEmitter';

export function createFakeAppLifecycle() {
  const changes = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state: LifecycleState) {
      currentState = state;
      changes.emit(state);
    },
  };
}
