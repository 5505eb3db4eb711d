import { expectWithin } from '../../../test/support/expectWithin';
import { findRelevantSunsetMs } from './findRelevantSunsetMs';

const LONDON = { lat: 51.5, lon: -0.12 };
const TOLERANCE_MS = 3 * 60_000;

const parseDecemberTime = (dayAndTime: string) => Date.parse(`2026-12-${dayAndTime}Z`);

// At the winter solstice the sun sets in London at 15:53.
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
