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
 * In a window beyond denseLengthM or denseDurationS, a steady slope or a correction larger than noiseM is the
 * shape of the ground rather than noise.
 */
const PRECISE_LIMITS = { denseLengthM: 60, denseDurationS: 150, noiseM: 2 };
const NOISY_LIMITS = { denseLengthM: 100, denseDurationS: 400, noiseM: 4 };

type SmoothingState = {
  /** The latest samples. The last WINDOW_RADIUS of them have not been emitted. */
  samples: SampleWithAltitude[];
};

export const createSmoothingState = (): SmoothingState => ({ samples: [] });

const getLimits = (sample: Sample) => (isAltitudeNoisy(sample) ? NOISY_LIMITS : PRECISE_LIMITS);

/** The last sample of a section can lie up to MIN_STEP_M beyond its counted distance. */
const getSpacingM = (from: Sample, to: Sample) =>
  Math.max(Math.abs(to.distanceM - from.distanceM), MIN_STEP_M);

/** Returns the median of three values, which is `value` clamped between the other two. */
function clampBetween(value: number, firstLimit: number, secondLimit: number): number {
  return Math.max(Math.min(firstLimit, secondLimit), Math.min(Math.max(firstLimit, secondLimit), value));
}

function isMonotonic(samples: readonly SampleWithAltitude[]): boolean {
  const changesM = samples.map(({ altM }, index) => altM - (samples[index - 1]?.altM ?? altM));
  return changesM.every((changeM) => changeM >= 0) || changesM.every((changeM) => changeM <= 0);
}

/** Returns the mean of `window`, which is centred on `center`, narrowed until it keeps the ground's shape. */
function getCenteredMeanM(window: readonly SampleWithAltitude[], center: SampleWithAltitude): number {
  const sampleCount = window.length;
  let sumM = 0;
  for (let index = 0; index < sampleCount; index += 1) sumM += (window[index] ?? center).altM;
  const meanM = sumM / sampleCount;
  const first = window[0] ?? center;
  const last = window[sampleCount - 1] ?? center;
  const { denseLengthM, denseDurationS, noiseM } = getLimits(center);
  const isDense =
    last.distanceM - first.distanceM <= denseLengthM && last.movingS - first.movingS <= denseDurationS;
  if (isDense) return meanM;
  if (isMonotonic(window)) return center.altM;
  return Math.abs(meanM - center.altM) <= noiseM ? meanM : getCenteredMeanM(window.slice(1, -1), center);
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

/** Smooths a sample that is too near an end of its run for a whole window. */
function getEdgeAltitudeM(
  samples: readonly SampleWithAltitude[],
  sample: SampleWithAltitude,
  index: number,
): number {
  if (index === 0) return getEndAltitudeM(sample, samples[1], samples[2]);
  if (index === samples.length - 1) return getEndAltitudeM(sample, samples[index - 1], samples[index - 2]);
  const radius = Math.min(index, samples.length - 1 - index);
  return getCenteredMeanM(samples.slice(index - radius, index + radius + 1), sample);
}

/** Applies a centred 5-point moving average, which shrinks at both ends and on sparse points. */
export function createSmoothingStage(state: SmoothingState, next: Stage<Sample>): Stage<Sample> {
  const { samples } = state;

  function emitEdgeSample(index: number) {
    const sample = samples[index];
    if (sample) next.push(replaceAltitude(sample, getEdgeAltitudeM(samples, sample, index)));
  }

  function emitRemainingSamples() {
    for (let index = samples.length - WINDOW_RADIUS; index < samples.length; index += 1)
      emitEdgeSample(index);
    samples.length = 0;
  }

  return {
    push(sample) {
      if (hasAltitude(sample)) {
        if (samples.length === WINDOW_SIZE) samples.shift();
        samples.push(sample);
        const center = samples.length === WINDOW_SIZE && samples[WINDOW_RADIUS];
        if (center) next.push(replaceAltitude(center, getCenteredMeanM(samples, center)));
        else emitEdgeSample(samples.length - 1 - WINDOW_RADIUS);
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
