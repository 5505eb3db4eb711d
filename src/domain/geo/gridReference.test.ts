import { formatGridReference, getGridReference } from './gridReference';

test.each([
  [321_599.9, 507_299.9, 'NY 215 072'],
  [399_999.9, 599_999.9, 'NY 999 999'],
])('truncates easting %d and northing %d to %s', (eastingM, northingM, expected) => {
  expect(formatGridReference({ eastingM, northingM })).toBe(expected);
});

test.each([
  [0, 0, 'SV 000 000'],
  [651_409, 313_177, 'TG 514 131'],
  [216_600, 771_200, 'NN 166 712'],
  [460_600, 1_219_700, 'HP 606 197'],
])('names the square of easting %d and northing %d', (eastingM, northingM, expected) => {
  expect(formatGridReference({ eastingM, northingM })).toBe(expected);
});

test.each([
  [-0.1, 0],
  [0, -0.1],
  [700_000, 0],
  [0, 1_300_000],
])('has no reference off the grid, at easting %d and northing %d', (eastingM, northingM) => {
  expect(formatGridReference({ eastingM, northingM })).toBeNull();
});

test('converts the summit of Scafell Pike', () => {
  expect(getGridReference({ lat: 54.45412, lon: -3.21167 })).toBe('NY 215 072');
});

test('keeps leading zeros on St Kilda', () => {
  expect(getGridReference({ lat: 57.8196, lon: -8.5729 })).toBe('NA 099 000');
});

test.each([
  ['Slieve Donard', 54.1803, -5.921],
  ['Cap Gris-Nez', 50.868, 1.583],
])('has no reference at %s, although it is within the numeric range', (_, lat, lon) => {
  expect(getGridReference({ lat, lon })).toBeNull();
});
