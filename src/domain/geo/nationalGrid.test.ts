import { getDistanceM } from './distance';
import { fromGridPoint, getGridConvergenceDeg, toGridPoint } from './nationalGrid';

/** Four outlying Ordnance Survey test points, converted by PROJ with the same Helmert parameters. */
const TEST_POINTS = [
  { id: 'TP01', lat: 49.92226394, lon: -6.29977752, eastingM: 91487.43, northingM: 11318.4 },
  { id: 'TP07', lat: 51.37447026, lon: 1.4445473, eastingM: 639823.55, northingM: 169566.73 },
  { id: 'TP31', lat: 57.81351838, lon: -8.57854456, eastingM: 9588.18, northingM: 899444.07 },
  { id: 'TP40', lat: 60.13308092, lon: -2.07382823, eastingM: 395998.7, northingM: 1138729.68 },
];

test.each(TEST_POINTS)('projects $id to within 2 cm', (expected) => {
  const { eastingM, northingM } = toGridPoint(expected);

  expect(Math.hypot(eastingM - expected.eastingM, northingM - expected.northingM)).toBeLessThan(0.02);
});

test.each(TEST_POINTS)('converts $id back to degrees to within 2 cm', (expected) => {
  expect(getDistanceM(fromGridPoint(expected), expected)).toBeLessThan(0.02);
});

test.each([
  ['St Kilda', { lat: 57.813, lon: -8.57 }, -5.57],
  ['Scafell Pike', { lat: 54.4542, lon: -3.2116 }, -0.99],
  ['Lowestoft', { lat: 52.4811, lon: 1.7628 }, 2.99],
])('gives the same convergence as PROJ at %s', (_, coordinate, expectedDeg) => {
  expect(getGridConvergenceDeg(coordinate)).toBeCloseTo(expectedDeg, 2);
});
