import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { calculateMagneticHeading } from '../../domain/compass/calculateMagneticHeading';
import type { Vector3 } from '../../domain/compass/vector';
import { nativeMotionSensors } from './motionSensors';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    addListener: jest.fn(),
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

/** The field when the phone points east with its top edge raised by 10°. */
const EAST_FIELD = { x: -16.8, y: -8.3, z: -46.9 };

const removeSubscription = jest.fn();

function emitMeasurement(sensor: typeof Accelerometer | typeof Magnetometer, vector: Vector3) {
  const [listener] = jest.mocked(sensor.addListener).mock.lastCall!;
  listener({ ...vector, timestamp: 0 });
}

beforeEach(() => {
  jest.mocked(Accelerometer.addListener).mockReturnValue({ remove: removeSubscription });
  jest.mocked(Magnetometer.addListener).mockReturnValue({ remove: removeSubscription });
});

test.each([
  ['android', { x: 0, y: 0.174, z: 0.985 }],
  ['ios', { x: 0, y: -0.174, z: -0.985 }],
] as const)('gives a heading of 90° under the accelerometer signs of %s', (os, acceleration) => {
  jest.replaceProperty(Platform, 'OS', os);
  const headingsDeg: number[] = [];
  nativeMotionSensors.watchMotion(({ magneticField, upVector }) =>
    headingsDeg.push(calculateMagneticHeading(magneticField, upVector)),
  );

  emitMeasurement(Accelerometer, acceleration);
  emitMeasurement(Magnetometer, EAST_FIELD);

  expect(headingsDeg).toEqual([expect.closeTo(90, 0)]);
});

test('emits no sample before the first accelerometer measurement', () => {
  const listener = jest.fn();
  nativeMotionSensors.watchMotion(listener);

  emitMeasurement(Magnetometer, EAST_FIELD);

  expect(listener).not.toHaveBeenCalled();
});

test('stops both sensors when unsubscribed', () => {
  const unsubscribe = nativeMotionSensors.watchMotion(jest.fn());

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(2);
});

test.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])(
  'with magnetometer %s and accelerometer %s reports availability %s',
  async (hasMagnetometer, hasAccelerometer, expected) => {
    jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(hasMagnetometer);
    jest.mocked(Accelerometer.isAvailableAsync).mockResolvedValue(hasAccelerometer);

    expect(await nativeMotionSensors.isAvailable()).toBe(expected);
  },
);
