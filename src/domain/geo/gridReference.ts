import type { Coordinate } from './coordinate';
import { isInGreatBritain } from './greatBritain';
import { getSquareLetters, GRID_SQUARE_SIZE_M } from './gridSquares';
import { type GridPoint, toGridPoint } from './nationalGrid';

const SIX_FIGURE_RESOLUTION_M = 100;

/** Truncates, because a grid reference names the square that contains the point. */
function formatDigits(valueM: number): string {
  return String(Math.floor((valueM % GRID_SQUARE_SIZE_M) / SIX_FIGURE_RESOLUTION_M)).padStart(3, '0');
}

/** Formats as "NY 215 072", or returns null when `point` is off the grid. */
export function formatGridReference(point: GridPoint): string | null {
  const letters = getSquareLetters(point);
  if (letters === null) return null;
  return `${letters} ${formatDigits(point.eastingM)} ${formatDigits(point.northingM)}`;
}

/** Returns the six-figure grid reference, such as "NY 215 072", or null outside Great Britain. */
export function getGridReference(coordinate: Coordinate): string | null {
  return isInGreatBritain(coordinate) ? formatGridReference(toGridPoint(coordinate)) : null;
}
