import type { MotionSample } from '../../src/domain/compass/motionSample';
import { type SensorConditions, simulateMotionSample } from '../support/simulator/simulateMotionSample';

const SAMPLE_INTERVAL_MS = 100;

/** Creates sensors that report `conditions` on a timer while they are watched. */
export function createFakeMotionSensors() {
  const sensors = {
    hasMagnetometer: true,
    conditions: { magneticHeadingDeg: 246 } as SensorConditions,
    watcherCount: 0,

    isAvailable: async (): Promise<boolean> => sensors.hasMagnetometer,

    watchMotion(listener: (sample: MotionSample) => void) {
      sensors.watcherCount += 1;
      const timer = setInterval(() => {
        if (sensors.hasMagnetometer) listener(simulateMotionSample(sensors.conditions));
      }, SAMPLE_INTERVAL_MS);
      return () => {
        sensors.watcherCount -= 1;
        clearInterval(timer);
      };
    },
  };
  return sensors;
}
