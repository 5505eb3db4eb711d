import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import { NO_FAILED_ATTEMPTS, type PinAttempts } from '../domain/pin/pinRules';

type PinState = { status: LoadStatus; hasPin: boolean; isLocked: boolean; attempts: PinAttempts };

export function createPinStore() {
  return createStore<PinState>(() => ({
    status: 'loading',
    hasPin: false,
    isLocked: true,
    attempts: NO_FAILED_ATTEMPTS,
  }));
}
