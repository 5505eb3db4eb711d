import { normalizeDegrees } from '../geo/angles';
import { calculateMagneticHeading } from './calculateMagneticHeading';
import type { LocalField, NorthReference } from './localField';
import { hasInterference, isTiltExcessive, type MotionSample, smoothSample } from './motionSample';

export type CompassReading = {
  headingDeg: number;
  northReference: NorthReference;
  /** Turn guidance is given only when 'reliable'. */
  quality: 'reliable' | 'interference' | 'tilted';
};

/** Interference is reported for this long after it ends, so that a borderline field does not flicker. */
export const INTERFERENCE_HOLD_MS = 1000;

/** Creates a stateful filter that turns a stream of sensor samples into smoothed readings. */
export function createHeadingFilter() {
  let previous: { sample: MotionSample; monotonicMs: number } | null = null;
  let lastInterferenceMs = -Infinity;

  function getQuality(sample: MotionSample, monotonicMs: number): CompassReading['quality'] {
    if (monotonicMs - lastInterferenceMs < INTERFERENCE_HOLD_MS) return 'interference';
    return isTiltExcessive(sample) ? 'tilted' : 'reliable';
  }

  return {
    addSample(rawSample: MotionSample, monotonicMs: number, localField: LocalField): CompassReading {
      const sample = previous
        ? smoothSample(previous.sample, rawSample, monotonicMs - previous.monotonicMs)
        : rawSample;
      previous = { sample, monotonicMs };
      if (hasInterference(rawSample, localField.strengthUt)) lastInterferenceMs = monotonicMs;

      const magneticHeadingDeg = calculateMagneticHeading(sample.magneticField, sample.upVector);
      return {
        headingDeg: normalizeDegrees(magneticHeadingDeg + localField.correctionDeg),
        northReference: localField.northReference,
        quality: getQuality(sample, monotonicMs),
      };
    },
  };
}
