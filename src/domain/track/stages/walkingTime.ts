import { calculateNaismithS } from '../naismith';
import { getAltitudeDifferenceM, getElapsedS, getStepLengthM } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import type { Step } from './motionStage';
import { hasChangedAltitude, PAUSE_DELAY_S } from './movement';

export const MIN_WALKING_SPEED_MPS = 0.2;
/** Walking takes at most this multiple of Naismith's time, unless the walker has been slower lately. */
const MAX_NAISMITH_RATIO = 1.3;

/** Returns the longest time that the ground from `stop` to the end of `step` would take. */
function getMaxWalkingS(stop: TrackPoint, { point, peakSpeedMps }: Step): number {
  const distanceM = getStepLengthM(stop, point);
  const naismithS = calculateNaismithS(distanceM, getAltitudeDifferenceM(stop, point));
  return Math.max(MAX_NAISMITH_RATIO * naismithS, distanceM / Math.max(peakSpeedMps, MIN_WALKING_SPEED_MPS));
}

function estimateWalkingS(stop: TrackPoint, departure: TrackPoint, step: Step): number {
  const { point } = step;
  const speedMps = getStepLengthM(departure, point) / getElapsedS(departure, point);
  const isScramble = speedMps < MIN_WALKING_SPEED_MPS && hasChangedAltitude(stop, point);
  if (isScramble) return getMaxWalkingS(stop, step);
  const walkingS = getStepLengthM(stop, point) / Math.max(speedMps, MIN_WALKING_SPEED_MPS);
  const canHideStop = step.intervalS >= PAUSE_DELAY_S;
  return canHideStop ? Math.min(walkingS, getMaxWalkingS(stop, step)) : walkingS;
}

/**
 * Returns how much of the time from `stop` to the end of `step` was spent walking, judged by the speed since
 * `departure`. If the rest is too short for a pause, the walker was only slow, and all of it counts.
 */
export function getWalkingS(stop: TrackPoint, departure: TrackPoint, step: Step): number {
  const elapsedS = getElapsedS(stop, step.point);
  const walkingS = Math.round(estimateWalkingS(stop, departure, step));
  return elapsedS - walkingS < PAUSE_DELAY_S ? elapsedS : walkingS;
}
