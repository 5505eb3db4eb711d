import { createStore } from 'zustand/vanilla';
import type { CompassReading } from '../domain/compass/headingFilter';

export type CompassState = {
  hasSensors: boolean;
  /** Null while the sensors are stopped. It changes with every sample, so components select from it. */
  reading: CompassReading | null;
  targetDeg: number | null;
};

export function createCompassStore() {
  return createStore<CompassState>(() => ({ hasSensors: true, reading: null, targetDeg: null }));
}
