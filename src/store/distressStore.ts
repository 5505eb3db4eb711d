import { createStore } from 'zustand/vanilla';
import type { FlashFrame } from '../domain/distress/flashPattern';
import type { SignalMode } from '../domain/distress/signalMode';

type DistressState = {
  mode: SignalMode;
  /** Null while `mode` has no light source. */
  frame: FlashFrame | null;
  /** Whether the signal has resumed after the app was in the background. */
  wasInterrupted: boolean;
};

export function createDistressStore() {
  return createStore<DistressState>(() => ({ mode: 'stopped', frame: null, wasInterrupted: false }));
}
