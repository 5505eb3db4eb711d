// The National Grid's Transverse Mercator projection of the Airy 1830 ellipsoid, by Redfearn's series.
// These are the formulas that Ordnance Survey publishes, with common factors taken out.
// The series are valid only near Great Britain: check `isInGreatBritain` first.
import { toDegrees, toRadians } from './angles';
import type { Coordinate } from './coordinate';
import { AIRY_1830, fromOsgb36, toOsgb36 } from './datum';

export type GridPoint = { eastingM: number; northingM: number };

const ORIGIN_LAT_RAD = toRadians(49);
const ORIGIN_LON_RAD = toRadians(-2);
const ORIGIN_EASTING_M = 400_000;
const ORIGIN_NORTHING_M = -100_000;
const CENTRAL_SCALE_FACTOR = 0.9996012717;

const { semiMajorAxisM, semiMinorAxisM, eccentricitySquared } = AIRY_1830;
const SCALED_MAJOR_AXIS_M = semiMajorAxisM * CENTRAL_SCALE_FACTOR;
const SCALED_MINOR_AXIS_M = semiMinorAxisM * CENTRAL_SCALE_FACTOR;

/** Third flattening; `n` in the published formulas. */
const N = (semiMajorAxisM - semiMinorAxisM) / (semiMajorAxisM + semiMinorAxisM);
const ARC_COEFFICIENT_0 = 1 + N + (5 / 4) * N ** 2 + (5 / 4) * N ** 3;
const ARC_COEFFICIENT_1 = 3 * N + 3 * N ** 2 + (21 / 8) * N ** 3;
const ARC_COEFFICIENT_2 = (15 / 8) * (N ** 2 + N ** 3);
const ARC_COEFFICIENT_3 = (35 / 24) * N ** 3;

/** Each iteration divides the error by more than 300, so four leave it under 1 mm. */
const FOOTPOINT_ITERATION_COUNT = 4;

/** Returns the northing of `latRad` on the central meridian. */
function getMeridianNorthingM(latRad: number): number {
  const difference = latRad - ORIGIN_LAT_RAD;
  const sum = latRad + ORIGIN_LAT_RAD;
  const arcRad =
    ARC_COEFFICIENT_0 * difference -
    ARC_COEFFICIENT_1 * Math.sin(difference) * Math.cos(sum) +
    ARC_COEFFICIENT_2 * Math.sin(2 * difference) * Math.cos(2 * sum) -
    ARC_COEFFICIENT_3 * Math.sin(3 * difference) * Math.cos(3 * sum);
  return ORIGIN_NORTHING_M + SCALED_MINOR_AXIS_M * arcRad;
}

/** Inverts `getMeridianNorthingM`. */
function getFootpointLatRad(northingM: number): number {
  let latRad = ORIGIN_LAT_RAD;
  for (let iteration = 0; iteration < FOOTPOINT_ITERATION_COUNT; iteration += 1) {
    latRad += (northingM - getMeridianNorthingM(latRad)) / SCALED_MAJOR_AXIS_M;
  }
  return latRad;
}

/** In the published formulas, `normalRadiusM` is ν, and `radiusRatio` is ν/ρ, which equals 1 + η². */
function getCurvature(sinLat: number) {
  const factor = 1 - eccentricitySquared * sinLat * sinLat;
  return {
    normalRadiusM: SCALED_MAJOR_AXIS_M / Math.sqrt(factor),
    radiusRatio: factor / (1 - eccentricitySquared),
  };
}

export function toGridPoint(coordinate: Coordinate): GridPoint {
  const { latRad, lonRad } = toOsgb36(coordinate);
  const sinLat = Math.sin(latRad);
  const cosLat = Math.cos(latRad);
  const { normalRadiusM, radiusRatio } = getCurvature(sinLat);
  const tan = sinLat / cosLat;
  const tan2 = tan * tan;
  const tan4 = tan2 * tan2;

  // Both series are in powers of `x`, the angular distance from the central meridian.
  const x = (lonRad - ORIGIN_LON_RAD) * cosLat;
  const x2 = x * x;
  const x4 = x2 * x2;
  const eastingSeries =
    1 +
    (x2 / 6) * (radiusRatio - tan2) +
    (x4 / 120) * (5 - 18 * tan2 + tan4 + (14 - 58 * tan2) * (radiusRatio - 1));
  const northingSeries =
    1 / 2 + (x2 / 24) * (5 - tan2 + 9 * (radiusRatio - 1)) + (x4 / 720) * (61 - 58 * tan2 + tan4);

  return {
    eastingM: ORIGIN_EASTING_M + normalRadiusM * x * eastingSeries,
    northingM: getMeridianNorthingM(latRad) + normalRadiusM * tan * x2 * northingSeries,
  };
}

export function fromGridPoint({ eastingM, northingM }: GridPoint): Coordinate {
  const footpointLatRad = getFootpointLatRad(northingM);
  const { normalRadiusM, radiusRatio } = getCurvature(Math.sin(footpointLatRad));
  const tan = Math.tan(footpointLatRad);

  const x = (eastingM - ORIGIN_EASTING_M) / normalRadiusM;
  const latSeries =
    x ** 2 / 2 -
    (x ** 4 / 24) * (5 + 3 * tan ** 2 + (1 - 9 * tan ** 2) * (radiusRatio - 1)) +
    (x ** 6 / 720) * (61 + 90 * tan ** 2 + 45 * tan ** 4);
  const lonSeries =
    x -
    (x ** 3 / 6) * (radiusRatio + 2 * tan ** 2) +
    (x ** 5 / 120) * (5 + 28 * tan ** 2 + 24 * tan ** 4) -
    (x ** 7 / 5040) * (61 + 662 * tan ** 2 + 1320 * tan ** 4 + 720 * tan ** 6);

  return fromOsgb36({
    latRad: footpointLatRad - radiusRatio * tan * latSeries,
    lonRad: ORIGIN_LON_RAD + lonSeries / Math.cos(footpointLatRad),
  });
}

/**
 * Returns the clockwise angle from true north to grid north, which is negative west of 2°W:
 * grid bearing = true bearing - convergence. The spherical formula is within 0.01° in Great Britain.
 */
export function getGridConvergenceDeg({ lat, lon }: Coordinate): number {
  return toDegrees(Math.atan(Math.tan(toRadians(lon) - ORIGIN_LON_RAD) * Math.sin(toRadians(lat))));
}
