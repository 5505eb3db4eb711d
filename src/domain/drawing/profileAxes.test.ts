import { IMPERIAL_UNITS, METRIC_UNITS } from '../../../test/support/fixtures/units';
import { getProfileAxes } from './profileAxes';

const EXTENT = { distanceM: 16_600, altitudesM: { min: 60, max: 873 } };

test.each([
  [['0', '500', '1,000 m'], METRIC_UNITS],
  [['0', '1,000', '2,000', '3,000 ft'], IMPERIAL_UNITS],
])('labels altitudes %j', (expectedLabels, units) => {
  expect(getProfileAxes(EXTENT, units).altitudeTicks.map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  [16_600, ['0', '5', '10', '15 km'], METRIC_UNITS],
  [16_600, ['0', '5', '10 mi'], IMPERIAL_UNITS],
  [650, ['0', '0.2', '0.4', '0.6 km'], METRIC_UNITS],
])('labels a distance of %d m %j', (distanceM, expectedLabels, units) => {
  const { distanceTicks } = getProfileAxes({ ...EXTENT, distanceM }, units);

  expect(distanceTicks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('widens the extent to the outer altitude ticks', () => {
  expect(getProfileAxes(EXTENT, IMPERIAL_UNITS).altitudesM).toEqual({ min: 0, max: 3000 * 0.3048 });
});
