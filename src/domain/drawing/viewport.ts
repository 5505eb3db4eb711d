// An equirectangular projection about the center of the view, rotated to grid north in Great Britain.
// It costs a few multiplications a vertex, and is within 2 px of the National Grid over a day's walk.
import { getAngleDifferenceDeg, normalizeLongitude, toRadians } from '../geo/angles';
import type { Coordinate } from '../geo/coordinate';
import { getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from '../geo/distance';
import { isInGreatBritain } from '../geo/greatBritain';
import { getGridConvergenceDeg, type GridPoint, toGridPoint } from '../geo/nationalGrid';
import { type Bounds, getBoundsCenter } from './bounds';
import type { Point, Rectangle } from './geometry';

export type Viewport = {
  metresPerPixel: number;
  /** The National Grid position of pixel (0, 0); null outside Great Britain. */
  gridOrigin: GridPoint | null;
  toPoint: (coordinate: Coordinate) => Point;
  toCoordinate: (point: Point) => Coordinate;
};

/** Centers `bounds` in `frame`, as large as fits and no closer than `minMetresPerPixel`. */
export function fitViewport(bounds: Bounds, frame: Rectangle, minMetresPerPixel: number): Viewport {
  const center = getBoundsCenter(bounds);
  const centerX = frame.x + frame.width / 2;
  const centerY = frame.y + frame.height / 2;
  const metresPerLonDegree = getMetresPerLonDegree(center.lat);
  const metresPerPixel = Math.max(
    ((bounds.east - bounds.west) * metresPerLonDegree) / Math.max(1, frame.width),
    ((bounds.north - bounds.south) * METRES_PER_LAT_DEGREE) / Math.max(1, frame.height),
    minMetresPerPixel,
  );

  const gridCenter = isInGreatBritain(center) ? toGridPoint(center) : null;
  const rotationRad = gridCenter ? toRadians(getGridConvergenceDeg(center)) : 0;
  const cos = Math.cos(rotationRad);
  const sin = Math.sin(rotationRad);

  return {
    metresPerPixel,
    gridOrigin: gridCenter && {
      eastingM: gridCenter.eastingM - centerX * metresPerPixel,
      northingM: gridCenter.northingM + centerY * metresPerPixel,
    },
    toPoint({ lat, lon }) {
      const eastM = getAngleDifferenceDeg(center.lon, lon) * metresPerLonDegree;
      const northM = (lat - center.lat) * METRES_PER_LAT_DEGREE;
      return {
        x: centerX + (eastM * cos - northM * sin) / metresPerPixel,
        y: centerY - (eastM * sin + northM * cos) / metresPerPixel,
      };
    },
    toCoordinate({ x, y }) {
      const rightM = (x - centerX) * metresPerPixel;
      const upM = (centerY - y) * metresPerPixel;
      return {
        lat: center.lat + (upM * cos - rightM * sin) / METRES_PER_LAT_DEGREE,
        lon: normalizeLongitude(center.lon + (rightM * cos + upM * sin) / metresPerLonDegree),
      };
    },
  };
}
