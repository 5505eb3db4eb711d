import type { TrackPoint } from '../trackTypes';

/** A point on its way through the analysis. Stages never mutate a sample; they emit a new one. */
export type Sample = {
  readonly point: TrackPoint;
  /** Cumulative moving time. */
  readonly movingS: number;
  /** The step to this sample bridges a loss of signal. */
  readonly isGap: boolean;
  /** Cumulative distance. */
  readonly distanceM: number;
  readonly altM: number | null;
};

/** A sample before its distance is counted. stepM is the distance from the previous moving point. */
export type MovingPoint = Pick<Sample, 'point' | 'movingS' | 'isGap'> & { readonly stepM: number };

export type SampleWithAltitude = Sample & { readonly altM: number };

/** Barometric altitudes report less than this; altitudes from satellites alone report more. */
const MAX_PRECISE_VERTICAL_ACCURACY_M = 5;

/** An unknown vAccM, as in a GPX file, counts as precise. */
export function isAltitudeNoisy({ point }: Sample): boolean {
  return point.vAccM !== null && point.vAccM > MAX_PRECISE_VERTICAL_ACCURACY_M;
}

export function hasAltitude(sample: Sample): sample is SampleWithAltitude {
  return sample.altM !== null;
}

export function replaceAltitude(
  { point, movingS, isGap, distanceM }: Sample,
  altM: number,
): SampleWithAltitude {
  return { point, movingS, isGap, distanceM, altM };
}
