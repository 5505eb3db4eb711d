import { offsetCoordinate } from '../../../test/support/fixtures/coordinates';
import { getBearingDeg, getDistanceM } from './distance';

const ORIGIN = { lat: 0, lon: 0 };
const METRES_PER_DEGREE = (2 * Math.PI * 6_371_008.8) / 360;

test.each([
  ['along a meridian', { lat: 54, lon: -3 }, { lat: 55, lon: -3 }, 1],
  ['along 60°N, where longitude is halved', { lat: 60, lon: 0 }, { lat: 60, lon: 0.02 }, 0.01],
  ['across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 1],
  ['between antipodes', ORIGIN, { lat: 0, lon: 180 }, 180],
])('measures the distance %s', (_, from, to, expectedArcDeg) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expectedArcDeg * METRES_PER_DEGREE, 2);
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('the bearing from the origin to %j is %d°', (to, expectedDeg) => {
  expect(getBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg);
});

test('inverts an offset of 1,234 m on bearing 247°', () => {
  const start = { lat: 54.45, lon: -3.21 };

  const end = offsetCoordinate(start, 1234, 247);

  expect(getDistanceM(start, end)).toBeCloseTo(1234, 3);
  expect(getBearingDeg(start, end)).toBeCloseTo(247, 3);
});
