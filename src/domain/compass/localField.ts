import { clamp } from 'date-fns/clamp';
import { model } from 'geomagnetism';
import type { Coordinate } from '../geo/coordinate';
import { isInGreatBritain } from '../geo/greatBritain';
import { getGridConvergenceDeg } from '../geo/nationalGrid';

export type NorthReference = 'grid' | 'true' | 'magnetic';

export type LocalField = {
  northReference: NorthReference;
  /** Added to a magnetic heading, gives the heading from `northReference`. */
  correctionDeg: number;
  /** Null when the position is unknown. */
  strengthUt: number | null;
};

export const UNKNOWN_LOCAL_FIELD: LocalField = {
  northReference: 'magnetic',
  correctionDeg: 0,
  strengthUt: null,
};

/**
 * The validity of World Magnetic Model 2025. `geomagnetism` throws after it, so the date is clamped,
 * which in Britain adds about 0.2° of error for each year past the end.
 */
const MODEL_VALIDITY = { start: Date.parse('2024-11-14'), end: Date.parse('2029-11-13') };

const NANOTESLA_PER_MICROTESLA = 1000;

/** Models the Earth's field at `coordinate`. North is grid north in Great Britain, and true north elsewhere. */
export function getLocalField(coordinate: Coordinate, nowMs: number): LocalField {
  const fieldModel = model(clamp(nowMs, MODEL_VALIDITY));
  const { decl: declinationDeg, f: strengthNt } = fieldModel.point([coordinate.lat, coordinate.lon]);
  const strengthUt = strengthNt / NANOTESLA_PER_MICROTESLA;
  return isInGreatBritain(coordinate)
    ? {
        northReference: 'grid',
        correctionDeg: declinationDeg - getGridConvergenceDeg(coordinate),
        strengthUt,
      }
    : { northReference: 'true', correctionDeg: declinationDeg, strengthUt };
}
