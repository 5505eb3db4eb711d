import geoidGrid from '../../../assets/geo/geoid.json';
import { interpolateValue } from '../math';
import { normalizeDegrees } from './angles';
import type { Coordinate } from './coordinate';

/** Interpolates linearly between the values at the integer indices on either side of `index`. */
function interpolateAtIndex(index: number, getValue: (integerIndex: number) => number): number {
  return interpolateValue(getValue(Math.floor(index)), getValue(Math.ceil(index)), index % 1);
}

/**
 * Returns the height of the EGM96 geoid above the WGS84 ellipsoid, within 1.5 m in Great Britain:
 * height above sea level = ellipsoid height - geoid height. Returns NaN when `lat` is outside [-90, 90].
 */
export function getGeoidHeightM({ lat, lon }: Coordinate): number {
  const { spacingDeg, heightsDm } = geoidGrid;
  const heightDm = interpolateAtIndex((lat + 90) / spacingDeg, (rowIndex) =>
    interpolateAtIndex(
      normalizeDegrees(lon + 180) / spacingDeg,
      (columnIndex) => heightsDm[rowIndex]?.[columnIndex] ?? NaN,
    ),
  );
  return heightDm / 10;
}
