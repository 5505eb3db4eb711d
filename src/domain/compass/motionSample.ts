import { toRadians } from '../geo/angles';
import { getMagnitude, interpolateVectors, type Vector3 } from './vector';

/** `magneticField` is in microtesla. `upVector` is in g, and points away from the ground. */
export type MotionSample = { magneticField: Vector3; upVector: Vector3 };

export const SMOOTHING_HALF_LIFE_MS = 120;

/** The Earth's field is within this range everywhere on its surface. */
const GLOBAL_FIELD_RANGE_UT = { min: 22, max: 68 };
/** Largest accepted deviation from the modeled field strength, as a ratio. */
const FIELD_TOLERANCE = 0.2;
/** Near vertical, the top edge has no stable horizontal direction. */
const MAX_TILT_DEG = 70;

/**
 * Low-pass filters `sample`, which arrived `elapsedMs` after `previous`. Filtering the vectors instead of
 * the heading needs no special case at north, and weighting by time makes the sample rate irrelevant.
 */
export function smoothSample(previous: MotionSample, sample: MotionSample, elapsedMs: number): MotionSample {
  const fraction = 1 - 0.5 ** (elapsedMs / SMOOTHING_HALF_LIFE_MS);
  return {
    magneticField: interpolateVectors(previous.magneticField, sample.magneticField, fraction),
    upVector: interpolateVectors(previous.upVector, sample.upVector, fraction),
  };
}

/** @param expectedFieldUt The modeled field strength, or null when the position is unknown. */
export function hasInterference({ magneticField }: MotionSample, expectedFieldUt: number | null): boolean {
  const fieldUt = getMagnitude(magneticField);
  return expectedFieldUt === null
    ? fieldUt < GLOBAL_FIELD_RANGE_UT.min || fieldUt > GLOBAL_FIELD_RANGE_UT.max
    : Math.abs(fieldUt / expectedFieldUt - 1) > FIELD_TOLERANCE;
}

export function isTiltExcessive({ upVector }: MotionSample): boolean {
  return upVector.z <= getMagnitude(upVector) * Math.cos(toRadians(MAX_TILT_DEG));
}
