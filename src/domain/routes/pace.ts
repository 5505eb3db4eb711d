import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { calculateMedian, interpolateValue } from '../math';
import type { TrackStats } from '../track';

export type Pace = {
  /** Moving time over Naismith's estimate. */
  movingRatio: number;
  /** Stopped time over moving time. */
  stopRatio: number;
  /** How many walks the ratios come from; 0 for TYPICAL_PACE. */
  walkCount: number;
};

/** Naismith's pace, with ten minutes of stops for each hour of walking. */
export const TYPICAL_PACE: Pace = { movingRatio: 1, stopRatio: 1 / 6, walkCount: 0 };

/** Keeps an ordinary delay from making the plan overdue. */
export const DUE_BACK_MARGIN_S = 30 * 60;
const DUE_BACK_STEP_MIN = 15;

export const MIN_WALK_COUNT = 3;
const MAX_WALK_COUNT = 10;

/** The pace of a shorter walk does not predict that of a full day. */
const MIN_NAISMITH_S = 45 * 60;
/** Faster is a drive or a ride, and slower is a faulty recording. */
const MOVING_RATIO_RANGE = { min: 0.5, max: 2.5 };
/** A walk with more stopped time than moving time was left recording, or includes a night. */
const MAX_STOP_RATIO = 1;

const getMovingRatio = ({ movingS, naismithS }: TrackStats) => movingS / naismithS;
const getStopRatio = ({ movingS, totalS }: TrackStats) => (totalS - movingS) / movingS;

/** Without altitudes, naismithS omits the climb and the ratio would be too slow. */
function hasUsableMovingRatio(stats: TrackStats): boolean {
  if (stats.maxAltM === null || stats.naismithS < MIN_NAISMITH_S) return false;
  const ratio = getMovingRatio(stats);
  return ratio >= MOVING_RATIO_RANGE.min && ratio <= MOVING_RATIO_RANGE.max;
}

/** Returns the medians of the latest usable walks. `history` must be newest first. */
export function calculatePace(history: readonly TrackStats[]): Pace {
  const walks = history
    .filter((stats) => hasUsableMovingRatio(stats) && getStopRatio(stats) <= MAX_STOP_RATIO)
    .slice(0, MAX_WALK_COUNT);
  if (walks.length < MIN_WALK_COUNT) return TYPICAL_PACE;
  return {
    movingRatio: calculateMedian(walks.map(getMovingRatio)),
    stopRatio: calculateMedian(walks.map(getStopRatio)),
    walkCount: walks.length,
  };
}

/** Moves `pace` towards that of the walk in progress, by the fraction of the day that has been walked. */
export function blendPace(pace: Pace, liveStats: TrackStats, remainingNaismithS: number): Pace {
  if (!hasUsableMovingRatio(liveStats)) return pace;
  const walkedFraction = liveStats.naismithS / (liveStats.naismithS + remainingNaismithS);
  return {
    ...pace,
    movingRatio: interpolateValue(pace.movingRatio, getMovingRatio(liveStats), walkedFraction),
  };
}

/** Returns the time that `naismithS` of walking takes at `pace`, stops included. */
export function estimateDurationS(naismithS: number, { movingRatio, stopRatio }: Pace): number {
  return Math.round(naismithS * movingRatio * (1 + stopRatio));
}

export function suggestDueBackMs(startAtMs: number, durationS: number): number {
  return roundToNearestMinutes(startAtMs + (durationS + DUE_BACK_MARGIN_S) * 1000, {
    nearestTo: DUE_BACK_STEP_MIN,
    roundingMethod: 'ceil',
  }).getTime();
}
