import { calculateNaismithS, GRADIENT_BANDS, mapBands, type TrackAnalysis } from '../track';
import { getRemainingDistanceM, type RoutePosition } from './routeMatch';

/** Returns the share of the profile's climbing, in the walker's direction, that lies ahead of them. */
function getRemainingAscentShare({ profile }: TrackAnalysis, { distanceM, isReversed }: RoutePosition) {
  let totalM = 0;
  let remainingM = 0;
  profile.forEach((to, index) => {
    const from = profile[index - 1];
    if (!from || from.altM === null || to.altM === null || to.distanceM === from.distanceM) return;
    const riseM = Math.max(0, isReversed ? from.altM - to.altM : to.altM - from.altM);
    const fraction = Math.min(1, Math.max(0, (distanceM - from.distanceM) / (to.distanceM - from.distanceM)));
    totalM += riseM;
    remainingM += riseM * (isReversed ? fraction : 1 - fraction);
  });
  return totalM === 0 ? 0 : remainingM / totalM;
}

/** Returns what is left of a route from `position`. At its start these are the figures of the plan. */
export function getRemainingStats(analysis: TrackAnalysis, position: RoutePosition) {
  const { stats } = analysis;
  const distanceM = getRemainingDistanceM(position, stats.distanceM);
  const totalAscentM = position.isReversed ? stats.descentM : stats.ascentM;
  const ascentM = totalAscentM * getRemainingAscentShare(analysis, position);
  return { distanceM, ascentM, naismithS: calculateNaismithS(distanceM, ascentM) };
}

/** Fills the times that a route's analysis lacks, by sharing Naismith's estimate among the bands. */
export function addNaismithTimes(analysis: TrackAnalysis): TrackAnalysis {
  const { stats, bandRiseM } = analysis;
  const climbsM = mapBands((band) => Math.max(0, bandRiseM[band]));
  const totalClimbM = GRADIENT_BANDS.reduce((sumM, band) => sumM + climbsM[band], 0);
  const bands = mapBands((band) => {
    const { metres } = stats.bands[band];
    const share = totalClimbM > 0 ? climbsM[band] / totalClimbM : metres / stats.distanceM;
    return { metres, seconds: calculateNaismithS(metres, share * stats.ascentM) };
  });
  return { ...analysis, stats: { ...stats, bands, movingS: stats.naismithS } };
}
