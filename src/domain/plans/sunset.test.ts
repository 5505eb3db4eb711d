import { findPrecedingSunsetMs } from './sunset';

/** Its sun sets at about 15:53 GMT at the winter solstice, and 21:21 BST at the summer solstice. */
const LONDON = { lat: 51.5074, lon: -0.1278 };
const TOLERANCE_MS = 2 * 60_000;

test.each([
  ['2027-12-21T17:00Z', '2027-12-21T15:53Z'],
  ['2027-12-22T01:00Z', '2027-12-21T15:53Z'],
  ['2027-06-21T22:00+01:00', '2027-06-21T21:21+01:00'],
  ['2027-06-22T00:30+01:00', '2027-06-21T21:21+01:00'],
])('at %s finds the sunset at %s', (time, expectedSunset) => {
  const sunsetMs = findPrecedingSunsetMs(Date.parse(time), LONDON)!;

  expect(Math.abs(sunsetMs - Date.parse(expectedSunset))).toBeLessThan(TOLERANCE_MS);
});

test('finds no sunset in daylight', () => {
  expect(findPrecedingSunsetMs(Date.parse('2027-12-21T15:45Z'), LONDON)).toBeNull();
});

test('finds no sunset in a polar summer', () => {
  expect(findPrecedingSunsetMs(Date.parse('2027-06-21T23:00Z'), { lat: 78, lon: 15 })).toBeNull();
});
