import type { Coordinate } from '../geo/coordinate';

export type GpxPoint = Coordinate & {
  timestampMs: number | null;
  altM: number | null;
  hAccM?: number;
  vAccM?: number;
  speedMps?: number;
};

export type GpxWaypoint = GpxPoint & {
  name: string | null;
  description: string | null;
  symbol: string | null;
  type: string | null;
};

/** One `trk` or `rte`. */
export type GpxPath = { name: string | null; segments: GpxPoint[][] };

export type Gpx = {
  /** The app that wrote the file. */
  creator: string | null;
  name: string | null;
  /** One entry per non-empty `trkseg` or `rte`, in document order. */
  segments: GpxPoint[][];
  /** The entries of `segments` that came from a `trkseg`. Only these can be a recording. */
  trackSegments: GpxPoint[][];
  /** The entries of `segments`, grouped by their `trk` or `rte`. */
  paths: GpxPath[];
  waypoints: GpxWaypoint[];
};
