import { roundToMinutes } from '../format/durations';
import type { TrackStats } from './trackTypes';

const DISTANCE_PER_HOUR_M = 5000;
const ASCENT_PER_HOUR_M = 600;

/** Durations are whole minutes, in seconds, so that distanceS + ascentS = estimateS once formatted. */
export type NaismithEstimate = { estimateS: number; distanceS: number; ascentS: number };

/** Applies Naismith's rule, to the nearest second. */
export function calculateNaismithS(distanceM: number, ascentM: number): number {
  return Math.round((distanceM / DISTANCE_PER_HOUR_M + ascentM / ASCENT_PER_HOUR_M) * 3600);
}

const roundToWholeMinuteS = (durationS: number) => roundToMinutes(durationS) * 60;

export function getNaismithEstimate(stats: Pick<TrackStats, 'distanceM' | 'ascentM'>): NaismithEstimate {
  const estimateS = roundToWholeMinuteS(calculateNaismithS(stats.distanceM, stats.ascentM));
  const distanceS = roundToWholeMinuteS(calculateNaismithS(stats.distanceM, 0));
  return { estimateS, distanceS, ascentS: estimateS - distanceS };
}

/** `differenceS` and `differenceRatio` are positive for a walk that was slower than the estimate. */
export function compareWithNaismith(stats: Pick<TrackStats, 'distanceM' | 'ascentM' | 'movingS'>) {
  const estimate = getNaismithEstimate(stats);
  const actualS = roundToWholeMinuteS(stats.movingS);
  const differenceS = actualS - estimate.estimateS;
  const differenceRatio = estimate.estimateS === 0 ? null : differenceS / estimate.estimateS;
  return { ...estimate, actualS, differenceS, differenceRatio };
}
