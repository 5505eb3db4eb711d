import type { Coordinate } from '../../src/domain/geo/coordinate';
import { getMapArea } from '../../src/domain/offlineMaps/mapArea';
import type { SavedMap } from '../../src/domain/offlineMaps/savedMap';
import { TEST_START_MS } from './testTime';

export const HELVELLYN: Coordinate = { lat: 54.5271, lon: -3.0175 };

/** Builds the complete 30 MB map around a pin on Helvellyn, for the plan of buildPlan. */
export function buildSavedMap(overrides: Partial<SavedMap> = {}): SavedMap {
  return {
    id: 'map-1',
    planId: 'plan-1',
    title: 'Helvellyn',
    bounds: getMapArea(HELVELLYN, [])!.bounds,
    savedAtMs: TEST_START_MS,
    fraction: 1,
    sizeBytes: 30_000_000,
    isComplete: true,
    ...overrides,
  };
}
