import type { Stage } from '../stage';
import { MIN_STEP_M } from './distanceStage';
import {
  hasAltitude,
  isAltitudeNoisy,
  replaceAltitude,
  type Sample,
  type SampleWithAltitude,
} from './sample';

/** Samples on each side of the centre of the 5-point window. */
const WINDOW_RADIUS = 2;
const WINDOW_SIZE = 2 * WINDOW_RADIUS + 1;

/**
 * Over a window longer than denseLengthM, a correction larger than noiseM is the shape of the ground
 * rather than noise.
 */
const PRECISE_LIMITS = { denseLengthM: 60, noiseM: 2 };
const NOISY_LIMITS = { denseLengthM: 100, noiseM: 4 };

export type SmoothingState = {
  /** The latest samples. The last WINDOW_RADIUS of them have not been emitted. */
  samples: SampleWithAltitude[];
};

export const createSmoothingState = (): SmoothingState => ({ samples: [] });

const getLimits = (sample: Sample) => (isAltitudeNoisy(sample) ? NOISY_LIMITS : PRECISE_LIMITS);

/** The last sample of a section can lie up to MIN_STEP_M beyond its counted distance. */
const getSpacingM = (a: Sample, b: Sample) => Math.max(Math.abs(a.distanceM - b.distanceM), MIN_STEP_M);

/** Returns the median of three values, which is `value` clamped between the other two. */
function clampBetween(value: number, firstLimit: number, secondLimit: number): number {
  return Math.max(Math.min(firstLimit, secondLimit), Math.min(Math.max(firstLimit, secondLimit), value));
}

/** Returns the mean over the widest centred window that fits in `samples` and keeps the ground's shape. */
function getCenteredMeanM(
  samples: readonly SampleWithAltitude[],
  center: SampleWithAltitude,
  centerIndex: number,
): number {
  const { denseLengthM, noiseM } = getLimits(center);
  let sumM = center.altM;
  let smoothedM = center.altM;
  for (let radius = 1; radius <= WINDOW_RADIUS; radius += 1) {
    const before = samples[centerIndex - radius];
    const after = samples[centerIndex + radius];
    if (!before || !after) break;
    sumM += before.altM + after.altM;
    const meanM = sumM / (2 * radius + 1);
    if (after.distanceM - before.distanceM > denseLengthM && Math.abs(meanM - center.altM) > noiseM) break;
    smoothedM = meanM;
  }
  return smoothedM;
}

/** An end has no centred window, so it follows Tukey's end-point rule, which leaves an even slope as it is. */
function getEndAltitudeM(
  end: SampleWithAltitude,
  near?: SampleWithAltitude,
  far?: SampleWithAltitude,
): number {
  const { denseLengthM, noiseM } = getLimits(end);
  if (!near || !far || Math.abs(far.distanceM - end.distanceM) > denseLengthM) return end.altM;
  const extrapolatedM =
    near.altM + ((near.altM - far.altM) * getSpacingM(end, near)) / getSpacingM(near, far);
  const medianM = clampBetween(end.altM, near.altM, extrapolatedM);
  return clampBetween(medianM, end.altM - noiseM, end.altM + noiseM);
}

function getSmoothedAltitudeM(
  samples: readonly SampleWithAltitude[],
  sample: SampleWithAltitude,
  index: number,
): number {
  if (index === 0) return getEndAltitudeM(sample, samples[1], samples[2]);
  if (index === samples.length - 1) return getEndAltitudeM(sample, samples[index - 1], samples[index - 2]);
  return getCenteredMeanM(samples, sample, index);
}

/** Applies a centred 5-point moving average, which shrinks at both ends and on sparse points. */
export function createSmoothingStage(state: SmoothingState, next: Stage<Sample>): Stage<Sample> {
  const { samples } = state;

  function emitSample(index: number) {
    const sample = samples[index];
    if (sample) next.push(replaceAltitude(sample, getSmoothedAltitudeM(samples, sample, index)));
  }

  function emitRemainingSamples() {
    for (let index = samples.length - WINDOW_RADIUS; index < samples.length; index += 1) emitSample(index);
    samples.length = 0;
  }

  return {
    push(sample) {
      if (hasAltitude(sample)) {
        if (samples.length === WINDOW_SIZE) samples.shift();
        samples.push(sample);
        emitSample(samples.length - 1 - WINDOW_RADIUS);
      } else {
        emitRemainingSamples();
        next.push(sample);
      }
    },
    flush() {
      emitRemainingSamples();
      next.flush();
    },
  };
}
