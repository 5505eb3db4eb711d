import { getLocalField } from './localField';

const START_OF_2027_MS = Date.parse('2027-01-01');
const BEN_NEVIS = { lat: 56.7969, lon: -5.0037 };

// Expected values are World Magnetic Model 2025 declination minus National Grid convergence.
test.each([
  ['Ben Nevis', BEN_NEVIS, -1.11 + 2.51],
  ['St Kilda', { lat: 57.813, lon: -8.57 }, -2.8 + 5.57],
  ['Lowestoft', { lat: 52.4811, lon: 1.7628 }, 1.8 - 2.99],
])('corrects to grid north at %s', (_name, coordinate, expectedDeg) => {
  expect(getLocalField(coordinate, START_OF_2027_MS)).toMatchObject({
    northReference: 'grid',
    correctionDeg: expect.closeTo(expectedDeg, 1),
  });
});

test('corrects to true north in Seattle, where the declination is 15° east', () => {
  expect(getLocalField({ lat: 47.6, lon: -122.33 }, START_OF_2027_MS)).toMatchObject({
    northReference: 'true',
    correctionDeg: expect.closeTo(15, 0),
  });
});

test.each(['1970-01-01', '2029-11-14', '2040-01-01'])(
  'stays within 1° of 2027 on %s, outside the model',
  (date) => {
    const { correctionDeg } = getLocalField(BEN_NEVIS, Date.parse(date));

    expect(Math.abs(correctionDeg - 1.4)).toBeLessThan(1);
  },
);
