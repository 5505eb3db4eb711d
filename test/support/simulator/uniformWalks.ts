// Fixes of walks whose stats follow from simple arithmetic.
import type { LocationFix } from '../../../src/domain/track';
import type { Leg } from './scenarios';
import { simulateWalk, type SimulationOptions } from './simulateWalk';

/** Simulates `legs` at a steady pace and heading. */
export function simulateFixes(
  legs: readonly Leg[],
  options?: Omit<SimulationOptions, 'scenario'>,
): LocationFix[] {
  return simulateWalk({ ...options, scenario: { legs, isUniform: true } }).fixes;
}

/** Returns a leg due north. At the default 1 m/s, its seconds equal its metres. */
export function buildLeg(lengthM: number, gradient = 0, speedMps = 1): Leg {
  return { lengthM, gradient, speedMps };
}

/** Simulates walking due north on level ground at 1 m/s, so a fix's index is its distance in metres. */
export function simulateLevelWalk(lengthM: number, start?: SimulationOptions['start']): LocationFix[] {
  return simulateFixes([buildLeg(lengthM)], { start });
}

/** From 100 m: 1 km level, 1 km climbing 200 m, then 2 km descending 200 m, the climb at 0.5 m/s. */
export function simulateHillWalk(): LocationFix[] {
  return simulateFixes([buildLeg(1000), buildLeg(1000, 0.2, 0.5), buildLeg(2000, -0.1)]);
}

/** Removes the altitude of the first `fixCount` fixes. */
export function removeAltitudes(fixes: LocationFix[], fixCount = fixes.length): LocationFix[] {
  return fixes.map((fix, index) => (index < fixCount ? { ...fix, altM: null, vAccM: null } : fix));
}
