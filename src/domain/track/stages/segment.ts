import type { GradientBand } from '../bands';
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
