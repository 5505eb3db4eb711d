import type { Stage } from '../stage';
import { getElapsedS, isWithinDistance, MAX_SPEED_ON_FOOT_MPS } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import { INITIAL_POINT_COUNT } from './binner';

/** Two fixes near the accuracy limit can differ by this much with no movement. */
const POSITION_TOLERANCE_M = 45;

/** Reflected signals give short runs of points that agree with each other, so a jump must also last. */
const JUMP_CONFIRMATION_S = 30;
const MAX_CANDIDATE_COUNT = 16;

/** A leading point is cached if the gap after it exceeds this and the ratio × the later points' duration. */
const CACHED_POINT_AGE_S = 120;
const CACHED_POINT_GAP_RATIO = 10;

function isPlausibleStep(from: TrackPoint, to: TrackPoint): boolean {
  return (
    isWithinDistance(from, to, POSITION_TOLERANCE_M) ||
    isWithinDistance(from, to, POSITION_TOLERANCE_M + MAX_SPEED_ON_FOOT_MPS * getElapsedS(from, to))
  );
}

/** Returns the last candidate and, before it, each one from which the rest can be reached. */
function findConsistentRun(candidates: readonly TrackPoint[]): TrackPoint[] {
  return candidates.reduceRight<TrackPoint[]>(
    (run, candidate) => (!run[0] || isPlausibleStep(candidate, run[0]) ? [candidate, ...run] : run),
    [],
  );
}

function getDurationS([first, ...rest]: readonly TrackPoint[]): number {
  return first ? getElapsedS(first, rest.at(-1) ?? first) : 0;
}

function dropCachedPoint(run: TrackPoint[]): TrackPoint[] {
  const laterPoints = run.slice(1);
  const maxGapS = Math.max(CACHED_POINT_AGE_S, CACHED_POINT_GAP_RATIO * getDurationS(laterPoints));
  return getDurationS(run.slice(0, 2)) > maxGapS ? laterPoints : run;
}

/**
 * Drops impossible jumps in position and a cached fix ahead of the first real one. A point with no
 * plausible predecessor is a candidate until later points agree with it, so no outlier blocks the rest.
 */
export function createJumpFilter(next: Stage<TrackPoint>, lastPoint?: TrackPoint): Stage<TrackPoint> {
  let acceptedPoint = lastPoint;
  let candidates: TrackPoint[] = [];

  function acceptPoint(point: TrackPoint) {
    if (candidates.length > 0) candidates = [];
    acceptedPoint = point;
    next.push(point);
  }

  function addCandidate(point: TrackPoint) {
    candidates = [...candidates, point].slice(-MAX_CANDIDATE_COUNT);
    const consistentRun = findConsistentRun(candidates);
    const run = acceptedPoint ? consistentRun : dropCachedPoint(consistentRun);
    const minDurationS = acceptedPoint ? JUMP_CONFIRMATION_S : 0;
    if (run.length >= INITIAL_POINT_COUNT && getDurationS(run) >= minDurationS) run.forEach(acceptPoint);
  }

  return {
    push(point) {
      if (acceptedPoint && isPlausibleStep(acceptedPoint, point)) acceptPoint(point);
      else addCandidate(point);
    },
    flush() {
      if (!acceptedPoint) findConsistentRun(candidates).forEach(acceptPoint);
      acceptedPoint = undefined;
      candidates = [];
      next.flush();
    },
  };
}
