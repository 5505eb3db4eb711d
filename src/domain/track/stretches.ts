import { classifyGradient } from './bands';
import type { Segment } from './stages/segment';
import type { TrackStretch } from './trackTypes';

/** A smaller rise is within the drift of a satellite altitude. */
const MIN_CLIMB_RISE_M = 20;
/** A climb continues through a dip or a level stretch of up to this size. */
const MAX_DIP_M = 15;
const MAX_INTERRUPTION_LENGTH_M = 500;
const MIN_SUSTAINED_LENGTH_M = 100;
const MIN_SUSTAINED_RISE_M = 10;

function isUphill(gradient: number | null): boolean {
  const band = classifyGradient(gradient);
  return band === 'rising' || band === 'climbing';
}

/** No stretch continues across a manual pause or ground without altitudes. */
const isDiscontinuity = (segment: Segment) => segment.samples.length === 0 || segment.riseM === null;

function extendStretch(stretch: TrackStretch | null, segment: Segment): TrackStretch {
  const startDistanceM = stretch?.startDistanceM ?? segment.start.distanceM;
  const endDistanceM = segment.start.distanceM + segment.lengthM;
  const riseM = (stretch?.riseM ?? 0) + (segment.riseM ?? 0);
  return { startDistanceM, endDistanceM, riseM, gradient: riseM / (endDistanceM - startDistanceM) };
}

/** Returns the continuous climb that gains the most altitude. */
export function findLongestClimb(segments: readonly Segment[]): TrackStretch | null {
  let longestClimb: TrackStretch | null = null;
  /** From the foot of the current climb to its highest point so far, and to the current segment. */
  let stretchToTop: TrackStretch | null = null;
  let stretchToSegment: TrackStretch | null = null;
  for (const segment of segments) {
    if (!stretchToSegment && !isUphill(segment.gradient)) continue;
    stretchToSegment = extendStretch(stretchToSegment, segment);
    if (!stretchToTop || (isUphill(segment.gradient) && stretchToSegment.riseM > stretchToTop.riseM))
      stretchToTop = stretchToSegment;
    if (stretchToTop.riseM >= (longestClimb?.riseM ?? MIN_CLIMB_RISE_M)) longestClimb = stretchToTop;
    const hasEnded =
      stretchToTop.riseM - stretchToSegment.riseM > MAX_DIP_M ||
      stretchToSegment.endDistanceM - stretchToTop.endDistanceM > MAX_INTERRUPTION_LENGTH_M;
    if (hasEnded) {
      stretchToTop = null;
      stretchToSegment = null;
    }
  }
  return longestClimb;
}

/** Returns the fewest whole segments from `startIndex` that make a sustained stretch. */
function getSustainedStretch(segments: readonly Segment[], startIndex: number): TrackStretch | null {
  let stretch: TrackStretch | null = null;
  for (let index = startIndex; index < segments.length; index += 1) {
    const segment = segments[index];
    if (!segment || isDiscontinuity(segment)) break;
    stretch = extendStretch(stretch, segment);
    if (stretch.endDistanceM - stretch.startDistanceM >= MIN_SUSTAINED_LENGTH_M) return stretch;
  }
  return null;
}

/** Returns the steepest uphill stretch of at least 100 m. */
export function findSteepestStretch(segments: readonly Segment[]): TrackStretch | null {
  let steepestStretch: TrackStretch | null = null;
  for (let index = 0; index < segments.length; index += 1) {
    const stretch = getSustainedStretch(segments, index);
    if (!stretch || stretch.riseM < MIN_SUSTAINED_RISE_M || !isUphill(stretch.gradient)) continue;
    if (!steepestStretch || stretch.gradient > steepestStretch.gradient) steepestStretch = stretch;
  }
  return steepestStretch;
}
