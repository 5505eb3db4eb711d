import other999RegionRings from '../../../assets/geo/other999Regions.json';
import type { Coordinate } from '../geo/coordinate';
import { isInGreatBritain } from '../geo/greatBritain';
import { createOutline, isInsideOutline } from '../geo/outline';

export type EmergencyNumber = '999' | '112';

/** Northern Ireland, the Isle of Man and the Channel Islands. */
const OTHER_999_REGIONS = createOutline(other999RegionRings);

/** Returns the number to offer first. An unknown position (`coordinate` null) is assumed to be British. */
export function getEmergencyNumber(coordinate: Coordinate | null): EmergencyNumber {
  const uses999 =
    coordinate === null || isInGreatBritain(coordinate) || isInsideOutline(coordinate, OTHER_999_REGIONS);
  return uses999 ? '999' : '112';
}
