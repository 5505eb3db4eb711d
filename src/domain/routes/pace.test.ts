import { secondsInHour } from 'date-fns/constants';
import { analyzeTrack, type TrackStats } from '../track';
import { blendPace, calculatePace, estimateDurationS, suggestDueBackMs, TYPICAL_PACE } from './pace';

function buildStats(naismithH: number, movingH: number, totalH: number): TrackStats {
  return {
    ...analyzeTrack([]),
    maxAltM: 900,
    naismithS: naismithH * secondsInHour,
    movingS: movingH * secondsInHour,
    totalS: totalH * secondsInHour,
  };
}

const USUAL_WALK = buildStats(4, 5, 6);
const USUAL_PACE = { movingRatio: 1.25, stopRatio: 0.2, walkCount: 3 };

describe('calculatePace', () => {
  test('uses the walker’s own pace and stops after three walks', () => {
    expect(calculatePace([USUAL_WALK, USUAL_WALK, USUAL_WALK])).toEqual(USUAL_PACE);
  });

  test.each([
    ['a stroll', buildStats(0.5, 0.6, 0.7)],
    ['a drive', buildStats(12, 1, 1)],
    ['a walk left recording overnight', buildStats(4, 5, 20)],
    ['a walk with no altitudes', { ...USUAL_WALK, maxAltM: null }],
    ['a walk with no points', analyzeTrack([])],
  ])('does not count %s as the third walk', (_, stats) => {
    expect(calculatePace([stats, USUAL_WALK, USUAL_WALK])).toEqual(TYPICAL_PACE);
  });

  test('one slow day does not move the pace', () => {
    expect(calculatePace([buildStats(4, 9, 16), USUAL_WALK, USUAL_WALK])).toEqual(USUAL_PACE);
  });

  test('averages the middle two of an even number of walks', () => {
    const history = [7, 4, 6, 3].map((movingH) => buildStats(4, movingH, movingH));

    expect(calculatePace(history).movingRatio).toBe(5 / 4);
  });

  test('uses only the latest ten walks', () => {
    const history = Array.from({ length: 30 }, (_, index) => (index < 10 ? USUAL_WALK : buildStats(4, 8, 8)));

    expect(calculatePace(history)).toEqual({ ...USUAL_PACE, walkCount: 10 });
  });
});

describe('blendPace', () => {
  test('is midway between the usual pace and today’s when half of the day is walked', () => {
    expect(blendPace(TYPICAL_PACE, buildStats(2, 3, 3), 2 * secondsInHour).movingRatio).toBe(1.25);
  });

  test('ignores the first minutes of a walk', () => {
    expect(blendPace(USUAL_PACE, buildStats(0.1, 0.2, 0.2), secondsInHour)).toEqual(USUAL_PACE);
  });
});

test('a duration includes the pace and the stops', () => {
  expect(estimateDurationS(2 * secondsInHour, USUAL_PACE)).toBe(3 * secondsInHour);
});

test.each([
  [180, '12:30'],
  [181, '12:45'],
])('%d min from 09:00 is due back at %s: half an hour on, rounded up to a quarter', (durationMin, time) => {
  expect(suggestDueBackMs(Date.parse('2027-01-09T09:00Z'), durationMin * 60)).toBe(
    Date.parse(`2027-01-09T${time}Z`),
  );
});
