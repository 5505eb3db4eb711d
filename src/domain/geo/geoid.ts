import geoidGrid from '../../../assets/geo/geoid.json';
import { normalizeDegrees } from './angles';
import type { Coordinate } from './coordinate';

/** Interpolates linearly between the values at the integer indices on either side of `index`. */
function interpolate(index: number, getValue: (integerIndex: number) => number): number {
  const lowerValue = getValue(Math.floor(index));
  return lowerValue + (getValue(Math.ceil(index)) - lowerValue) * (index % 1);
}

/**
 * Returns the height of the EGM96 geoid above the WGS84 ellipsoid, within 1.5 m in Great Britain:
 * height above sea level = ellipsoid height - geoid height. Returns NaN when `lat` is outside [-90, 90].
 */
export function getGeoidHeightM({ lat, lon }: Coordinate): number {
  const { spacingDeg, heightsDm } = geoidGrid;
  const heightDm = interpolate((lat + 90) / spacingDeg, (rowIndex) =>
    interpolate(
      normalizeDegrees(lon + 180) / spacingDeg,
      (columnIndex) => heightsDm[rowIndex]?.[columnIndex] ?? NaN,
    ),
  );
  return heightDm / 10;
}
