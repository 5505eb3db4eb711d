import { createStore } from 'zustand/vanilla';
import type { CompassReading } from '../domain/compass/headingFilter';
import type { Leg } from '../domain/compass/leg';
import type { Waypoint } from '../domain/compass/waypoints';

export type CompassState = {
  hasSensors: boolean;
  /** Null while the sensors are stopped. It changes with every sample, so components select from it. */
  reading: CompassReading | null;
  /** A fixed bearing, or that of `leg` while it is 'approaching'. */
  targetDeg: number | null;
  /** The target, when it is a position. */
  waypoint: Waypoint | null;
  /** Null without both `waypoint` and a fix. */
  leg: Leg | null;
  /** Empty while the app is locked. */
  availableWaypoints: Waypoint[];
};

export const NO_TARGET = { targetDeg: null, waypoint: null, leg: null };

export function createCompassStore() {
  return createStore<CompassState>(() => ({
    ...NO_TARGET,
    hasSensors: true,
    reading: null,
    availableWaypoints: [],
  }));
}
