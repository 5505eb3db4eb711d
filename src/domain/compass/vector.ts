import { interpolateValue } from '../math';

/** Device axes: x to the right, y to the top edge, z out of the screen. */
export type Vector3 = { x: number; y: number; z: number };

export function getMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

export function getCrossProduct(left: Vector3, right: Vector3): Vector3 {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
    z: interpolateValue(start.z, end.z, fraction),
  };
}
