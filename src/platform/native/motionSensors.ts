import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Vector3 } from '../../domain/compass/vector';
import type { MotionSensors } from '../motionSensors';

/** Android 12 and later give one sample in 200 ms unless the manifest declares HIGH_SAMPLING_RATE_SENSORS. */
const SAMPLE_INTERVAL_MS = 50;

/** At rest Android reports the reaction to gravity, which points up, and iOS reports gravity itself. */
function getUpVector({ x, y, z }: Vector3): Vector3 {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

export const nativeMotionSensors: MotionSensors = {
  async isAvailable() {
    return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
  },

  watchMotion(listener) {
    let upVector: Vector3 | null = null;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener((acceleration) => {
        upVector = getUpVector(acceleration);
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        if (upVector) listener({ magneticField: { x, y, z }, upVector });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
