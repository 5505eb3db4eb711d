import { toRadians } from '../../geo/angles';
import { EARTH_RADIUS_M, getDistanceM } from '../../geo/distance';
import type { LocationFix } from '../locationFix';
import type { Stage } from '../stage';

/** Faster than a fell runner's descent. */
const MAX_SPEED_MPS = 10;
/** Two fixes at the accuracy limit can differ by this much with no movement. */
const POSITION_TOLERANCE_M = 60;
const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

const CONFIRMATION_FIX_COUNT = 3;
/** Reflected signals give short runs of fixes that agree with each other, so a jump must also last. */
const JUMP_CONFIRMATION_MS = 30_000;
const MAX_CANDIDATE_COUNT = 64;

/** A leading fix is cached if the gap after it exceeds both this and the later intervals by the ratio. */
const CACHED_FIX_AGE_MS = 120_000;
const CACHED_FIX_INTERVAL_RATIO = 10;

function isPlausibleStep(from: LocationFix, to: LocationFix): boolean {
  const limitM = POSITION_TOLERANCE_M + (MAX_SPEED_MPS * (to.timestampMs - from.timestampMs)) / 1000;
  // This upper bound needs no trigonometry and settles nearly every fix.
  const upperBoundM = (Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon)) * METRES_PER_DEGREE;
  return upperBoundM <= limitM || getDistanceM(from, to) <= limitM;
}

/** Returns the last candidate and, before it, each one from which the rest can be reached. */
function findConsistentRun(candidates: readonly LocationFix[]): LocationFix[] {
  return candidates.reduceRight<LocationFix[]>((run, candidate) => {
    if (!run[0] || isPlausibleStep(candidate, run[0])) run.unshift(candidate);
    return run;
  }, []);
}

function getDurationMs(run: readonly LocationFix[]): number {
  return (run.at(-1)?.timestampMs ?? 0) - (run[0]?.timestampMs ?? 0);
}

function dropCachedFix(run: LocationFix[]): LocationFix[] {
  if (run.length < CONFIRMATION_FIX_COUNT) return run;
  const laterFixes = run.slice(1);
  const maxGapMs = Math.max(CACHED_FIX_AGE_MS, CACHED_FIX_INTERVAL_RATIO * getDurationMs(laterFixes));
  return getDurationMs(run.slice(0, 2)) > maxGapMs ? laterFixes : run;
}

/**
 * Drops impossible jumps in position and cached fixes ahead of the first real one. A fix with no
 * plausible predecessor is a candidate until later fixes agree with it, so no bad fix blocks the rest.
 */
export function createJumpFilter(next: Stage<LocationFix>, lastPoint?: LocationFix): Stage<LocationFix> {
  let acceptedFix = lastPoint;
  let candidates: LocationFix[] = [];

  function acceptFix(fix: LocationFix) {
    if (candidates.length > 0) candidates = [];
    acceptedFix = fix;
    next.push(fix);
  }

  function addCandidate(fix: LocationFix) {
    candidates = [...candidates, fix].slice(-MAX_CANDIDATE_COUNT);
    const consistentRun = findConsistentRun(candidates);
    const run = acceptedFix ? consistentRun : dropCachedFix(consistentRun);
    const hasLasted = getDurationMs(run) >= JUMP_CONFIRMATION_MS || run.length === MAX_CANDIDATE_COUNT;
    if (run.length >= CONFIRMATION_FIX_COUNT && (hasLasted || !acceptedFix)) run.forEach(acceptFix);
  }

  return {
    push(fix) {
      if (acceptedFix && isPlausibleStep(acceptedFix, fix)) acceptFix(fix);
      else addCandidate(fix);
    },
    flush() {
      if (!acceptedFix) findConsistentRun(candidates).forEach(acceptFix);
      acceptedFix = undefined;
      candidates = [];
      next.flush();
    },
  };
}
