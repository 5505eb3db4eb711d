import { classifyGradient } from '../bands';
import type { Stage } from '../stage';
import { hasAltitude, isAltitudeNoisy, type Sample } from './sample';
import { MIN_SEGMENT_LENGTH_M, type Segment } from './segment';

const MAX_SEGMENT_LENGTH_M = 1000;
/** How far a sample may lie above or below the straight line of its segment. */
const PRECISE_TOLERANCE_M = 4;
const NOISY_TOLERANCE_M = 7;

export type SegmentState = {
  start: Sample | null;
  /** The samples of the open segment, after `start`. */
  samples: Sample[];
  /** Every line from `start` with a gradient in this range passes within tolerance of all the samples. */
  minGradient: number;
  maxGradient: number;
  previousGradient: number | null;
};

export const createSegmentState = (): SegmentState => ({
  start: null,
  samples: [],
  minGradient: -Infinity,
  maxGradient: Infinity,
  previousGradient: null,
});

function getRiseM(from: Sample, to: Sample): number | null {
  return from.altM === null || to.altM === null ? null : to.altM - from.altM;
}

/** Rounding to 0.1% keeps a slope that is exactly on a band boundary in one band. */
const roundGradient = (gradient: number) => Math.round(gradient * 1000) / 1000 + 0;

function buildSegment(start: Sample, samples: Sample[], previousGradient: number | null): Segment {
  const end = samples.at(-1) ?? start;
  const lengthM = end.distanceM - start.distanceM;
  const riseM = getRiseM(start, end);
  let gradient: number | null = null;
  // A remainder under the minimum length continues the slope before it.
  if (riseM !== null)
    gradient = lengthM < MIN_SEGMENT_LENGTH_M ? previousGradient : roundGradient(riseM / lengthM);
  return {
    start,
    samples,
    lengthM,
    movingS: end.movingS - start.movingS,
    riseM,
    gradient,
    band: classifyGradient(gradient),
  };
}

/** Returns the index of the sample farthest from the line, among those that can end a segment. */
function findSlopeChangeIndex(start: Sample, samples: readonly Sample[], gradient: number): number {
  let farthestIndex = samples.length - 1;
  let maxDeviationM = 0;
  samples.forEach((sample, index) => {
    const lengthM = sample.distanceM - start.distanceM;
    const deviationM = Math.abs((getRiseM(start, sample) ?? 0) - gradient * lengthM);
    if (deviationM > maxDeviationM && lengthM >= MIN_SEGMENT_LENGTH_M) {
      maxDeviationM = deviationM;
      farthestIndex = index;
    }
  });
  return farthestIndex;
}

/** Splits a section into segments of at least 20 m that end where the slope changes. */
export function createSegmentStage(state: SegmentState, next: Stage<Segment>): Stage<Sample> {
  /** Emits the first `sampleCount` samples as a segment, and opens the next one with the others. */
  function closeSegment(start: Sample, sampleCount: number) {
    const { samples } = state;
    const remainingSamples = samples.splice(sampleCount);
    const segment = buildSegment(start, samples, state.previousGradient);
    Object.assign(state, createSegmentState(), {
      start: samples.at(-1) ?? start,
      previousGradient: segment.gradient,
    });
    next.push(segment);
    remainingSamples.forEach(pushSample);
  }

  function extendSegment(start: Sample, sample: Sample) {
    state.samples.push(sample);
    const lengthM = sample.distanceM - start.distanceM;
    const riseM = getRiseM(start, sample);
    if (riseM !== null && lengthM >= MIN_SEGMENT_LENGTH_M) {
      const gradient = riseM / lengthM;
      if (gradient < state.minGradient || gradient > state.maxGradient) {
        return closeSegment(start, findSlopeChangeIndex(start, state.samples, gradient) + 1);
      }
      const tolerance = (isAltitudeNoisy(sample) ? NOISY_TOLERANCE_M : PRECISE_TOLERANCE_M) / lengthM;
      state.minGradient = Math.max(state.minGradient, gradient - tolerance);
      state.maxGradient = Math.min(state.maxGradient, gradient + tolerance);
    }
    const isAltitudeRestored = riseM === null && hasAltitude(sample);
    if (isAltitudeRestored || lengthM >= MAX_SEGMENT_LENGTH_M) closeSegment(start, state.samples.length);
  }

  function pushSample(sample: Sample) {
    const { start, samples } = state;
    if (!start) return closeSegment(sample, 0);
    const isAltitudeLost = sample.altM === null && (samples.at(-1)?.altM ?? null) !== null;
    if (!isAltitudeLost) return extendSegment(start, sample);
    closeSegment(start, samples.length);
    pushSample(sample);
  }

  return {
    push: pushSample,
    flush() {
      if (state.start && state.samples.length > 0) closeSegment(state.start, state.samples.length);
      Object.assign(state, createSegmentState());
      next.flush();
    },
  };
}
