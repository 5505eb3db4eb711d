import { normalizeDegrees, toDegrees } from '../geo/angles';
import { getCrossProduct, getMagnitude, type Vector3 } from './vector';

/**
 * Returns the direction of the phone's top edge in degrees clockwise from magnetic north, in [0, 360).
 * The field dips about 70° in Britain, so without tilt compensation 10° of tilt gives up to 26° of error.
 * @param upVector Points away from the ground: (0, 0, 1) when the phone lies face up. Its length is ignored.
 */
export function calculateMagneticHeading(magneticField: Vector3, upVector: Vector3): number {
  const east = getCrossProduct(magneticField, upVector);
  const north = getCrossProduct(upVector, east);
  // `north` is longer than `east` by a factor of the magnitude of upVector.
  return normalizeDegrees(toDegrees(Math.atan2(east.y * getMagnitude(upVector), north.y)));
}
