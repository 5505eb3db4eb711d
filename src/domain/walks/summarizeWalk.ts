import { getProfileThumbnail, getRouteThumbnail, type TrackAnalysis } from '../track';
import type { Walk, WalkDetails } from './walk';

/** Rounds to about a metre, which is finer than a thumbnail can show. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(5));

export function summarizeWalk(
  details: WalkDetails,
  { stats, pointCount, profile, route }: TrackAnalysis,
): Walk {
  return {
    ...details,
    stats,
    pointCount,
    profile: getProfileThumbnail(profile).map(({ distanceM, altM, band, isSectionStart }) => ({
      distanceM: Math.round(distanceM),
      altM: altM === null ? null : Math.round(altM),
      band,
      isSectionStart,
    })),
    outline: getRouteThumbnail(route).map(({ lat, lon, isSectionStart }) => ({
      lat: roundDegrees(lat),
      lon: roundDegrees(lon),
      isSectionStart,
    })),
  };
}
