import { simulateMotionSample } from '../../../test/support/simulator/simulateMotionSample';
import { getAngleDifferenceDeg } from '../geo/angles';
import { calculateMagneticHeading } from './calculateMagneticHeading';

const FACE_UP = { x: 0, y: 0, z: 1 };
const TILTS_DEG = [-45, -10, 0, 25, 45];

test.each([
  [{ x: 0, y: 17, z: -47 }, 0],
  [{ x: -17, y: 0, z: -47 }, 90],
  [{ x: 0, y: -17, z: -47 }, 180],
  [{ x: 17, y: 0, z: -47 }, 270],
])('reads the field %j on a level phone as %d°', (magneticField, expectedDeg) => {
  expect(calculateMagneticHeading(magneticField, FACE_UP)).toBeCloseTo(expectedDeg);
});

test('gives 90° at 10° of pitch, where the magnetometer alone gives 116°', () => {
  const headingDeg = calculateMagneticHeading({ x: -16.8, y: -8.3, z: -46.9 }, { x: 0, y: 0.174, z: 0.985 });

  expect(headingDeg).toBeCloseTo(90, 0);
});

test('ignores the length of upVector', () => {
  expect(calculateMagneticHeading({ x: -12, y: 12, z: -47 }, { x: 0, y: 0, z: 9.81 })).toBeCloseTo(45);
});

test.each(TILTS_DEG.flatMap((pitchDeg) => TILTS_DEG.map((rollDeg) => ({ pitchDeg, rollDeg }))))(
  'is within 1° at every heading with pitch $pitchDeg and roll $rollDeg',
  (tilt) => {
    const errorsDeg = Array.from({ length: 360 }, (_, magneticHeadingDeg) => {
      const { magneticField, upVector } = simulateMotionSample({ magneticHeadingDeg, ...tilt });
      return Math.abs(
        getAngleDifferenceDeg(magneticHeadingDeg, calculateMagneticHeading(magneticField, upVector)),
      );
    });

    expect(Math.max(...errorsDeg)).toBeLessThan(1);
  },
);
