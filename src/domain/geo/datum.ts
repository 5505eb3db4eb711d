// Helmert transformation between WGS84 and OSGB36, accurate to about 5 m in Great Britain.
// The parameters are those that Ordnance Survey publishes.
import { toDegrees, toRadians } from './angles';
import type { Coordinate } from './coordinate';

/** A position on the OSGB36 datum. */
type Osgb36Position = { latRad: number; lonRad: number };

type Ellipsoid = { semiMajorAxisM: number; semiMinorAxisM: number; eccentricitySquared: number };
type GeocentricVector = { x: number; y: number; z: number };

function createEllipsoid(semiMajorAxisM: number, semiMinorAxisM: number): Ellipsoid {
  return { semiMajorAxisM, semiMinorAxisM, eccentricitySquared: 1 - (semiMinorAxisM / semiMajorAxisM) ** 2 };
}

export const AIRY_1830 = createEllipsoid(6_377_563.396, 6_356_256.909);
const WGS84 = createEllipsoid(6_378_137, 6_356_752.314245);

const ARCSECOND_RAD = toRadians(1 / 3600);

// Position-vector parameters from WGS84 to OSGB36.
const TRANSLATION_M: GeocentricVector = { x: -446.448, y: 125.157, z: -542.06 };
const ROTATION_RAD: GeocentricVector = {
  x: -0.1502 * ARCSECOND_RAD,
  y: -0.247 * ARCSECOND_RAD,
  z: -0.8421 * ARCSECOND_RAD,
};
const SCALE_CHANGE = 20.4894e-6;

/** Negating the parameters (`direction` -1) inverts the transformation to within 2 cm. */
function applyHelmertTransform({ x, y, z }: GeocentricVector, direction: 1 | -1): GeocentricVector {
  return {
    x: x + direction * (TRANSLATION_M.x + SCALE_CHANGE * x - ROTATION_RAD.z * y + ROTATION_RAD.y * z),
    y: y + direction * (TRANSLATION_M.y + ROTATION_RAD.z * x + SCALE_CHANGE * y - ROTATION_RAD.x * z),
    z: z + direction * (TRANSLATION_M.z - ROTATION_RAD.y * x + ROTATION_RAD.x * y + SCALE_CHANGE * z),
  };
}

/** Returns the geocentric vector of a point on the surface of `ellipsoid`. */
function toGeocentric(latRad: number, lonRad: number, ellipsoid: Ellipsoid): GeocentricVector {
  const { semiMajorAxisM, eccentricitySquared } = ellipsoid;
  const sinLat = Math.sin(latRad);
  const normalRadiusM = semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLat * sinLat);
  const axisDistanceM = normalRadiusM * Math.cos(latRad);
  return {
    x: axisDistanceM * Math.cos(lonRad),
    y: axisDistanceM * Math.sin(lonRad),
    z: normalRadiusM * (1 - eccentricitySquared) * sinLat,
  };
}

/**
 * The latitude formula is exact on the surface of `ellipsoid`. The two ellipsoids are within 60 m of each
 * other in Great Britain, so one correction for height brings the error under 1 mm.
 */
function toGeodetic({ x, y, z }: GeocentricVector, { semiMajorAxisM, eccentricitySquared }: Ellipsoid) {
  const axisDistanceM = Math.sqrt(x * x + y * y);
  const sinSurfaceLat = Math.sin(Math.atan2(z, axisDistanceM * (1 - eccentricitySquared)));
  const normalRadiusM = semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinSurfaceLat * sinSurfaceLat);
  return {
    latRad: Math.atan2(z + eccentricitySquared * normalRadiusM * sinSurfaceLat, axisDistanceM),
    lonRad: Math.atan2(y, x),
  };
}

export function toOsgb36({ lat, lon }: Coordinate): Osgb36Position {
  const vector = toGeocentric(toRadians(lat), toRadians(lon), WGS84);
  return toGeodetic(applyHelmertTransform(vector, 1), AIRY_1830);
}

export function fromOsgb36(position: Osgb36Position): Coordinate {
  const vector = toGeocentric(position.latRad, position.lonRad, AIRY_1830);
  const { latRad, lonRad } = toGeodetic(applyHelmertTransform(vector, -1), WGS84);
  return { lat: toDegrees(latRad), lon: toDegrees(lonRad) };
}
