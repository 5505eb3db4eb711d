import { clampValue, getFraction, sumValues } from '../math';
import { calculateNaismithS, mapBands, type TrackAnalysis } from '../track';
import { getRemainingDistanceM, type RoutePosition } from './routeMatch';

/** Returns the fraction of the profile's ascent, in the walker's direction, that lies ahead of them. */
function getRemainingAscentFraction({ profile }: TrackAnalysis, { distanceM, isReversed }: RoutePosition) {
  let totalM = 0;
  let remainingM = 0;
  profile.forEach((to, index) => {
    const from = profile[index - 1];
    if (!from || from.altM === null || to.altM === null || to.distanceM === from.distanceM) return;
    const riseM = Math.max(0, isReversed ? from.altM - to.altM : to.altM - from.altM);
    const fraction = clampValue(getFraction(distanceM, { min: from.distanceM, max: to.distanceM }), 0, 1);
    totalM += riseM;
    remainingM += riseM * (isReversed ? fraction : 1 - fraction);
  });
  return totalM === 0 ? 0 : remainingM / totalM;
}

/** Returns the stats of the route beyond `position`. At its start they equal those of the whole route. */
export function getRemainingStats(analysis: TrackAnalysis, position: RoutePosition) {
  const { stats } = analysis;
  const distanceM = getRemainingDistanceM(position, stats.distanceM);
  const totalAscentM = position.isReversed ? stats.descentM : stats.ascentM;
  const ascentM = totalAscentM * getRemainingAscentFraction(analysis, position);
  return { distanceM, ascentM, naismithS: calculateNaismithS(distanceM, ascentM) };
}

/** Fills the times that a route's analysis lacks, by dividing Naismith's estimate among the bands. */
export function addNaismithTimes(analysis: TrackAnalysis): TrackAnalysis {
  const { stats, bandRiseM } = analysis;
  const climbsM = mapBands((band) => Math.max(0, bandRiseM[band]));
  const totalClimbM = sumValues(Object.values(climbsM));
  const bands = mapBands((band) => {
    const { metres } = stats.bands[band];
    const fraction = totalClimbM > 0 ? climbsM[band] / totalClimbM : metres / stats.distanceM;
    return { metres, seconds: calculateNaismithS(metres, fraction * stats.ascentM) };
  });
  return { ...analysis, stats: { ...stats, bands, movingS: stats.naismithS } };
}
