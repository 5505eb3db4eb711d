import type { TrackVertex } from '../../src/domain/track';

/** Builds one level section at 100 m, with 100 m and a minute between vertices, unless `overrides` differ. */
export function buildVertices(...overrides: Partial<TrackVertex>[]): TrackVertex[] {
  return overrides.map((override, index) => ({
    lat: 54.45 + index * 0.0009,
    lon: -3,
    distanceM: index * 100,
    altM: 100,
    timestampMs: index * 60_000,
    band: 'level',
    gradient: 0,
    isSectionStart: index === 0,
    isGap: false,
    ...override,
  }));
}
