import type { Coordinate } from '../geo/coordinate';
import type { GradientBand } from './bands';
import type { LocationFix } from './locationFix';

/**
 * A stored point: the mean of up to 5 s of fixes. timestampMs is a whole second and strictly increases,
 * lat and lon have 6 decimals, altM and speedMps have 2, and the accuracies are whole metres.
 */
export type TrackPoint = Required<LocationFix>;

/** A point of a planned route. */
export type RoutePoint = Coordinate & { altM: number | null };

export type BandStat = { metres: number; seconds: number };

export type TrackStats = {
  distanceM: number;
  ascentM: number;
  descentM: number;
  maxAltM: number | null;
  movingS: number;
  /** From the first point to the last, pauses included. */
  totalS: number;
  naismithS: number;
  bands: Record<GradientBand, BandStat>;
};

/** A vertex of a route or profile. band, gradient and isGap describe the edge that ends at it. */
export type TrackVertex = Coordinate & {
  /** Cumulative from the start of the track. */
  distanceM: number;
  /** Smoothed. */
  altM: number | null;
  /** 0 on a planned route. */
  timestampMs: number;
  band: GradientBand;
  gradient: number | null;
  /** No edge ends here: this is the first vertex, or the first after a manual pause or vehicle travel. */
  isSectionStart: boolean;
  /** The edge bridges a loss of signal. */
  isGap: boolean;
};

/** An uphill part of a track, located by cumulative distance. */
export type TrackStretch = {
  startDistanceM: number;
  endDistanceM: number;
  riseM: number;
  gradient: number;
};

export type TrackAnalysis = {
  stats: TrackStats;
  pointCount: number;
  /** At most 1,500 vertices. */
  route: TrackVertex[];
  /** At most 400 vertices. */
  profile: TrackVertex[];
  distanceWithoutAltitudeM: number;
  /** Net altitude change in each band; negative for descending. */
  bandRiseM: Record<GradientBand, number>;
  longestClimb: TrackStretch | null;
  steepestStretch: TrackStretch | null;
};

export type LiveTrack = {
  /** Up to the latest point at which the walker was moving. Distance, ascent and times never decrease. */
  stats: TrackStats;
  isAutoPaused: boolean;
  /** Those of the latest segment. Both are null until a section has 20 m with altitudes. */
  band: GradientBand | null;
  gradient: number | null;
  altM: number | null;
  /** At most 1,500 vertices. */
  route: TrackVertex[];
};
