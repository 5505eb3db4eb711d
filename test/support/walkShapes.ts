// Fixes of walks whose figures follow from simple arithmetic.
import type { LocationFix } from '../../src/domain/track';
import { simulateLegs } from './walks';

/** From 100 m: 1 km level, 1 km climbing 200 m, then 2 km descending 200 m, the climb at 0.5 m/s. */
export function simulateHillWalk(): LocationFix[] {
  return simulateLegs(
    [
      { lengthM: 1000, gradient: 0, speedMps: 1 },
      { lengthM: 1000, gradient: 0.2, speedMps: 0.5 },
      { lengthM: 2000, gradient: -0.1, speedMps: 1 },
    ],
    { altM: 100 },
  );
}

/** Removes the altitude of the first `fixCount` fixes. */
export function removeAltitudes(fixes: LocationFix[], fixCount = fixes.length): LocationFix[] {
  return fixes.map((fix, index) => (index < fixCount ? { ...fix, altM: null, vAccM: null } : fix));
}
