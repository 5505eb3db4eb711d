import type { MotionSample } from '../../../src/domain/compass/motionSample';
import type { Vector3 } from '../../../src/domain/compass/vector';
import { toRadians } from '../../../src/domain/geo/angles';

export type SensorConditions = {
  magneticHeadingDeg: number;
  /** Positive raises the top edge. */
  pitchDeg?: number;
  /** Positive raises the right edge. */
  rollDeg?: number;
  fieldUt?: number;
};

/** The inclination of the field in the Scottish Highlands. */
const DIP_RAD = toRadians(70);

/** Returns the components of a 2D vector after its axes are rotated counterclockwise by `angleDeg`. */
function rotateAxes(first: number, second: number, angleDeg: number): [number, number] {
  const cos = Math.cos(toRadians(angleDeg));
  const sin = Math.sin(toRadians(angleDeg));
  return [first * cos + second * sin, second * cos - first * sin];
}

/** Returns what ideal sensors read. It uses rotations, so it shares no method with the code under test. */
export function simulateMotionSample(conditions: SensorConditions): MotionSample {
  const { magneticHeadingDeg, pitchDeg = 0, rollDeg = 0, fieldUt = 50 } = conditions;

  function toDeviceAxes(north: number, up: number): Vector3 {
    const [right, forward] = rotateAxes(0, north, -magneticHeadingDeg);
    const [y, pitchedUp] = rotateAxes(forward, up, pitchDeg);
    const [x, z] = rotateAxes(right, pitchedUp, rollDeg);
    return { x, y, z };
  }

  return {
    magneticField: toDeviceAxes(fieldUt * Math.cos(DIP_RAD), -fieldUt * Math.sin(DIP_RAD)),
    upVector: toDeviceAxes(0, 1),
  };
}
