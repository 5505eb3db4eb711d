import type { MotionSample } from '../domain/compass/motionSample';
import type { Unsubscribe } from './unsubscribe';

/** The magnetometer and the accelerometer. Neither needs a permission. */
export interface MotionSensors {
  /** Resolves to whether the phone has both sensors. */
  isAvailable(): Promise<boolean>;
  /** Runs the sensors until unsubscribed. `listener` is never called on a phone without them. */
  watchMotion(listener: (sample: MotionSample) => void): Unsubscribe;
}
