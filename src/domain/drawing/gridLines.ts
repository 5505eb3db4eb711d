import { GRID_SQUARE_SIZE_M } from '../geo/gridSquares';
import type { Size } from './geometry';
import { listMultiples } from './roundSteps';
import type { Viewport } from './viewport';

/** Nothing lies between 100 m and 1 km, so that most walks get the squares of a paper map. */
const GRID_SPACINGS_M = [100, 1000, 2000, 5000, 10_000, 20_000];
const MIN_LINE_SPACING_PX = 28;

/** `offset` is an easting's x or a northing's y. */
type GridLine = { offset: number; label: string };

export type GridLines = { eastings: GridLine[]; northings: GridLine[] };

/** Formats the digits that a grid reference gives the line: "37" for kilometres, "373" for 100 m. */
function formatLineLabel(valueM: number, spacingM: number): string {
  const digits = String(valueM % GRID_SQUARE_SIZE_M).padStart(5, '0');
  return digits.slice(0, spacingM < 1000 ? 3 : 2);
}

/** Returns the National Grid lines in view: none outside Great Britain, or when every spacing is too dense. */
export function getGridLines(
  { gridOrigin, metresPerPixel }: Pick<Viewport, 'gridOrigin' | 'metresPerPixel'>,
  { width, height }: Size,
): GridLines {
  const spacingM = GRID_SPACINGS_M.find((valueM) => valueM / metresPerPixel >= MIN_LINE_SPACING_PX);
  if (!gridOrigin || !spacingM) return { eastings: [], northings: [] };

  const listLines = (minM: number, maxM: number, originM: number) =>
    listMultiples(spacingM, { min: Math.max(0, minM), max: maxM }).map((valueM) => ({
      offset: Math.abs(valueM - originM) / metresPerPixel,
      label: formatLineLabel(valueM, spacingM),
    }));

  const { eastingM, northingM } = gridOrigin;
  return {
    eastings: listLines(eastingM, eastingM + width * metresPerPixel, eastingM),
    northings: listLines(northingM - height * metresPerPixel, northingM, northingM),
  };
}
