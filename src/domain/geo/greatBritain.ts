import greatBritainRings from '../../../assets/geo/greatBritain.json';
import type { Coordinate } from './coordinate';
import { createOutline, isInsideOutline } from './outline';

const GREAT_BRITAIN = createOutline(greatBritainRings);

/** True in England, Scotland and Wales, on their islands, and up to about 6 km offshore. */
export function isInGreatBritain(coordinate: Coordinate): boolean {
  return isInsideOutline(coordinate, GREAT_BRITAIN);
}
