import type { GridPoint } from './nationalGrid';

export const GRID_SQUARE_SIZE_M = 100_000;

/** The letters of the 100 km squares, laid out as on a map and indexed from the south-west corner. */
const SQUARE_ROWS = [
  'HL HM HN HO HP JL JM',
  'HQ HR HS HT HU JQ JR',
  'HV HW HX HY HZ JV JW',
  'NA NB NC ND NE OA OB',
  'NF NG NH NJ NK OF OG',
  'NL NM NN NO NP OL OM',
  'NQ NR NS NT NU OQ OR',
  'NV NW NX NY NZ OV OW',
  'SA SB SC SD SE TA TB',
  'SF SG SH SJ SK TF TG',
  'SL SM SN SO SP TL TM',
  'SQ SR SS ST SU TQ TR',
  'SV SW SX SY SZ TV TW',
]
  .map((row) => row.split(' '))
  .reverse();

/** Returns null when the point is off the grid, which spans 700 km by 1,300 km. */
export function getSquareLetters({ eastingM, northingM }: GridPoint): string | null {
  const row = SQUARE_ROWS[Math.floor(northingM / GRID_SQUARE_SIZE_M)];
  return row?.[Math.floor(eastingM / GRID_SQUARE_SIZE_M)] ?? null;
}

/** Returns the south-west corner of the square, or null when no square has the uppercase `letters`. */
export function getSquareOrigin(letters: string): GridPoint | null {
  const row = SQUARE_ROWS.find((squares) => squares.includes(letters));
  if (!row) return null;
  return {
    eastingM: row.indexOf(letters) * GRID_SQUARE_SIZE_M,
    northingM: SQUARE_ROWS.indexOf(row) * GRID_SQUARE_SIZE_M,
  };
}
