import { buildVertices } from '../../../test/support/fixtures/trackVertices';
import { createProfileScale, getProfileExtent, getProfilePolylines } from './profile';

const buildProfile = (altitudesM: (number | null)[]) =>
  buildVertices(...altitudesM.map((altM) => ({ altM })));

test('a missing altitude breaks the line instead of dropping it to zero', () => {
  const polylines = getProfilePolylines(buildProfile([900, 901, null, 902, 903]));

  expect(polylines.map(({ vertices }) => vertices.map(({ altM }) => altM))).toEqual([
    [900, 901],
    [902, 903],
  ]);
});

test.each([
  ['a hill spans its own altitudes', [100, 700], { min: 100, max: 700 }],
  ['a flat walk is centered in 60 m', [298, 302], { min: 270, max: 330 }],
  ['a flat walk by the sea does not go below it', [2, 4], { min: 0, max: 60 }],
  ['a walk below sea level starts at its lowest point', [-3, 1], { min: -3, max: 57 }],
])('%s', (_name, altitudesM, expectedRange) => {
  expect(getProfileExtent(buildProfile(altitudesM))?.altitudesM).toEqual(expectedRange);
});

test.each([[[]], [[100]], [[null, null]]])('altitudes %j have no extent', (altitudesM) => {
  expect(getProfileExtent(buildProfile(altitudesM))).toBeNull();
});

test('scales distance rightwards and altitude upwards', () => {
  const extent = { distanceM: 1000, altitudesM: { min: 100, max: 500 } };
  const toPoint = createProfileScale(extent, { x: 10, y: 20, width: 200, height: 100 });

  expect(toPoint({ distanceM: 250, altM: 400 })).toEqual({ x: 10 + 50, y: 20 + 25 });
});
