import type { Coordinate } from '../geo/coordinate';

export type LocationFix = Coordinate & {
  timestampMs: number;
  hAccM: number;
  vAccM: number | null;
  speedMps: number | null;
  /** Height above sea level. */
  altM: number | null;
  /** Increments after each manual pause; 0 when absent. */
  sectionIndex?: number;
};
