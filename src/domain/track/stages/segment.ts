import { classifyGradient, type GradientBand } from '../bands';
import type { Sample } from './sample';

export const MIN_SEGMENT_LENGTH_M = 20;

/** A stretch of even slope. A segment with no samples marks the start of a section. */
export type Segment = {
  start: Sample;
  /** The samples after `start`. */
  samples: readonly Sample[];
  lengthM: number;
  movingS: number;
  /** null without altitudes. */
  riseM: number | null;
  gradient: number | null;
  band: GradientBand;
};

/** Rounding to 0.1% keeps a slope that is exactly on a band boundary in one band. `+ 0` replaces -0. */
const roundGradient = (gradient: number) => Math.round(gradient * 1000) / 1000 + 0;

/** A remainder that is shorter than MIN_SEGMENT_LENGTH_M continues `previousGradient`. */
export function buildSegment(
  start: Sample,
  samples: readonly Sample[],
  previousGradient: number | null,
): Segment {
  const end = samples.at(-1) ?? start;
  const lengthM = end.distanceM - start.distanceM;
  const movingS = end.movingS - start.movingS;
  if (start.altM === null || end.altM === null) {
    return { start, samples, lengthM, movingS, riseM: null, gradient: null, band: classifyGradient(null) };
  }
  const riseM = end.altM - start.altM;
  const gradient = lengthM < MIN_SEGMENT_LENGTH_M ? previousGradient : roundGradient(riseM / lengthM);
  return { start, samples, lengthM, movingS, riseM, gradient, band: classifyGradient(gradient) };
}
