import { expectWithin } from '../../../test/support/expectWithin';
import { findPrecedingSunsetMs, findRelevantSunsetMs } from './sunset';

/** Its sun sets at about 15:53 GMT at the winter solstice, and 21:21 BST at the summer solstice. */
const LONDON = { lat: 51.5074, lon: -0.1278 };
const TOLERANCE_MS = 2 * 60_000;

describe('findPrecedingSunsetMs', () => {
  test.each([
    ['2027-12-21T17:00Z', '2027-12-21T15:53Z'],
    ['2027-12-22T01:00Z', '2027-12-21T15:53Z'],
    ['2027-06-21T22:00+01:00', '2027-06-21T21:21+01:00'],
    ['2027-06-22T00:30+01:00', '2027-06-21T21:21+01:00'],
  ])('at %s finds the sunset at %s', (time, expectedSunset) => {
    expectWithin(findPrecedingSunsetMs(Date.parse(time), LONDON), Date.parse(expectedSunset), TOLERANCE_MS);
  });

  test('finds no sunset in daylight', () => {
    expect(findPrecedingSunsetMs(Date.parse('2027-12-21T15:45Z'), LONDON)).toBeNull();
  });

  test('finds no sunset in a polar summer', () => {
    expect(findPrecedingSunsetMs(Date.parse('2027-06-21T23:00Z'), { lat: 78, lon: 15 })).toBeNull();
  });
});

describe('findRelevantSunsetMs', () => {
  const parseDecemberTime = (dayAndTime: string) => Date.parse(`2026-12-${dayAndTime}Z`);

  test.each([
    ['a finish in daylight', '21T10:00', '21T14:00', '21T15:53'],
    ['a finish after dark', '21T10:00', '21T18:00', '21T15:53'],
    ['a finish on the next morning', '21T10:00', '22T10:00', '21T15:53'],
    ['a start before dawn', '21T06:00', '21T14:00', '21T15:53'],
    ['a walker still out after midnight', '22T00:30', '22T02:00', '21T15:53'],
  ])('picks the sunset for %s', (_, now, finish, expected) => {
    const sunsetMs = findRelevantSunsetMs(parseDecemberTime(now), parseDecemberTime(finish), LONDON);

    expectWithin(sunsetMs, parseDecemberTime(expected), TOLERANCE_MS);
  });

  test('finds none in the polar night', () => {
    const nowMs = parseDecemberTime('21T10:00');

    expect(findRelevantSunsetMs(nowMs, nowMs, { lat: 78, lon: 15 })).toBeNull();
  });
});
