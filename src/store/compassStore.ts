import { createStore } from 'zustand/vanilla';
import { getTurnDeg } from '../domain/compass/bearings';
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

/** Returns the turn to the target, or null without both a target and a reliable reading. */
export function selectTurnDeg({ reading, targetDeg }: CompassState): number | null {
  if (targetDeg === null || reading?.quality !== 'reliable') return null;
  return getTurnDeg(reading.headingDeg, targetDeg);
}

export function selectHasTarget({ targetDeg, waypoint }: CompassState): boolean {
  return targetDeg !== null || waypoint !== null;
}

export function createCompassStore() {
  return createStore<CompassState>(() => ({
    ...NO_TARGET,
    hasSensors: true,
    reading: null,
    availableWaypoints: [],
  }));
}
