import { assessFix, type Position } from '../../src/domain/position/position';
import type { LocationFix } from '../../src/domain/track/locationFix';
import { TEST_START_MS } from './testTime';

export const PARIS = { lat: 48.8566, lon: 2.3522 };

/** Builds the fix on Scafell Pike that copies as "NY 215 072 · 54.45412, -3.21167 · ±8 m · 978 m". */
export function buildSummitFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 54.45412,
    lon: -3.21167,
    timestampMs: TEST_START_MS,
    hAccM: 8,
    vAccM: 5,
    speedMps: 0,
    altM: 978,
    ...overrides,
  };
}

/** Assesses the summit fix `ageS` after it was taken. */
export function buildSummitPosition(overrides: Partial<LocationFix> = {}, ageS = 0): Position {
  return assessFix(buildSummitFix(overrides), TEST_START_MS + ageS * 1000);
}
