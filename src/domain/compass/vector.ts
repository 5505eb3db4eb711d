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

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}
