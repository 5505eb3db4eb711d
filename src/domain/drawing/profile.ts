import { getFraction, getRange, type Range } from '../math';
import type { ProfileVertex } from '../walks/walk';
import type { Point, Rectangle } from './geometry';
import { splitIntoPolylines } from './polylines';

/** The distances and altitudes that a drawing of a profile spans. */
export type ProfileExtent = { distanceM: number; altitudesM: Range };

export type ProfileScale = (vertex: { distanceM: number; altM: number }) => Point;

/** Limits the vertical exaggeration of a flat walk. */
const MIN_ALTITUDE_SPAN_M = 60;

/** Returns the drawable parts of `profile`: the edges with an altitude at both ends. */
export function getProfilePolylines(profile: readonly ProfileVertex[]) {
  const vertices = profile.flatMap(({ altM, ...vertex }, index) => {
    const isSectionStart = vertex.isSectionStart || profile[index - 1]?.altM === null;
    return altM === null ? [] : [{ ...vertex, altM, isSectionStart }];
  });
  return splitIntoPolylines(vertices);
}

/** Returns null when `profile` has nothing to draw. */
export function getProfileExtent(profile: readonly ProfileVertex[]): ProfileExtent | null {
  const distanceM = profile.at(-1)?.distanceM;
  const vertices = getProfilePolylines(profile).flatMap((polyline) => polyline.vertices);
  const range = getRange(vertices.map((vertex) => vertex.altM));
  if (!distanceM || !range) return null;

  const marginM = Math.max(0, MIN_ALTITUDE_SPAN_M - (range.max - range.min)) / 2;
  // The margin stops at sea level, unless the walk itself goes below it.
  const min = Math.max(range.min - marginM, Math.min(0, range.min));
  return { distanceM, altitudesM: { min, max: Math.max(range.max, min + MIN_ALTITUDE_SPAN_M) } };
}

export function createProfileScale(extent: ProfileExtent, frame: Rectangle): ProfileScale {
  return ({ distanceM, altM }) => ({
    x: frame.x + (distanceM / extent.distanceM) * frame.width,
    y: frame.y + (1 - getFraction(altM, extent.altitudesM)) * frame.height,
  });
}
