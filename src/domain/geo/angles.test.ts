import { getAngleDifferenceDeg, normalizeDegrees } from './angles';

test.each([
  [360, 0],
  [-90, 270],
  [725, 5],
  [-1e-15, 0],
])('normalizes %d° to %d°', (angleDeg, expectedDeg) => {
  expect(normalizeDegrees(angleDeg)).toBe(expectedDeg);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [270, 90, 180],
])('the shortest rotation from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(getAngleDifferenceDeg(fromDeg, toDeg)).toBe(expectedDeg);
});
