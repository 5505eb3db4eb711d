import type { Stage } from '../stage';
import { isAltitudeNoisy, type Sample } from './sample';
import { buildSegment, MIN_SEGMENT_LENGTH_M, type Segment } from './segment';

const MAX_SEGMENT_LENGTH_M = 1200;

/**
 * How far a sample may lie from the straight line of its segment: minM + ratio × recentLengthM. On a slope,
 * perGradientM × gradient is added: there an error in distance appears as an error in altitude, and a small
 * change of slope seldom changes the band. The constants of this file are tuned together (docs/figures.md).
 */
const PRECISE_TOLERANCE = { minM: 2.1, ratio: 0.0025, perGradientM: 9 };
const NOISY_TOLERANCE = { minM: 0.9, ratio: 0.0083, perGradientM: 65 };
/** Weight of the latest segment in the exponential moving average `recentLengthM`. */
const LENGTH_WEIGHT = 0.3;

type SegmentState = {
  start: Sample | null;
  /** The samples after `start` that belong to no segment yet. */
  samples: Sample[];
  previousGradient: number | null;
  recentLengthM: number;
};

export const createSegmentState = (): SegmentState => ({
  start: null,
  samples: [],
  previousGradient: null,
  recentLengthM: MAX_SEGMENT_LENGTH_M,
});

/** After long, even slopes a deviation is more likely to be noise; on broken ground, to be real. */
function getToleranceM(sample: Sample, gradient: number, recentLengthM: number): number {
  const { minM, ratio, perGradientM } = isAltitudeNoisy(sample) ? NOISY_TOLERANCE : PRECISE_TOLERANCE;
  return minM + ratio * recentLengthM + perGradientM * Math.abs(gradient);
}

/** Returns the leading samples that lie on one slope: the first edge of a Douglas-Peucker simplification. */
function findEvenSlope(start: Sample, samples: Sample[], recentLengthM: number): Sample[] {
  const end = samples.at(-1);
  if (!end || end.altM === null || start.altM === null) return samples;
  const gradient = (end.altM - start.altM) / (end.distanceM - start.distanceM);
  const interceptM = start.altM - gradient * start.distanceM;
  const minSplitM = start.distanceM + MIN_SEGMENT_LENGTH_M;
  const maxSplitM = end.distanceM - MIN_SEGMENT_LENGTH_M;
  let slopeSampleCount = samples.length;
  const middleSample = samples[Math.floor(samples.length / 2)] ?? end;
  let maxDeviationM = getToleranceM(middleSample, gradient, recentLengthM);
  for (let index = 0; index < samples.length; index += 1) {
    const { distanceM, altM } = samples[index] ?? end;
    const deviationM = Math.abs((altM ?? 0) - interceptM - gradient * distanceM);
    if (deviationM > maxDeviationM && distanceM >= minSplitM && distanceM <= maxSplitM) {
      maxDeviationM = deviationM;
      slopeSampleCount = index + 1;
    }
  }
  if (slopeSampleCount === samples.length) return samples;
  return findEvenSlope(start, samples.slice(0, slopeSampleCount), recentLengthM);
}

/** Splits a section into segments of at least 20 m that end where the slope changes. */
export function createSegmentStage(state: SegmentState, next: Stage<Segment>): Stage<Sample> {
  function emitSegment(start: Sample) {
    const samples = findEvenSlope(start, state.samples, state.recentLengthM);
    const segment = buildSegment(start, samples, state.previousGradient);
    state.start = samples.at(-1) ?? start;
    state.samples = state.samples.slice(samples.length);
    state.previousGradient = segment.gradient;
    if (segment.gradient !== null)
      state.recentLengthM += LENGTH_WEIGHT * (segment.lengthM - state.recentLengthM);
    next.push(segment);
  }

  function emitAllSegments() {
    while (state.start && state.samples.length > 0) emitSegment(state.start);
  }

  return {
    push(sample) {
      if (!state.start) return emitSegment(sample);
      // A run without altitudes is a segment of its own, from the last known altitude to the next.
      const previousAltM = (state.samples[state.samples.length - 1] ?? state.start).altM;
      if (previousAltM !== null && sample.altM === null) emitAllSegments();
      state.samples.push(sample);
      if (previousAltM === null && sample.altM !== null) emitAllSegments();
      while (sample.distanceM - state.start.distanceM >= MAX_SEGMENT_LENGTH_M) emitSegment(state.start);
    },
    flush() {
      emitAllSegments();
      Object.assign(state, createSegmentState());
      next.flush();
    },
  };
}
