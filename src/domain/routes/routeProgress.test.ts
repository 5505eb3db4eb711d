import { expectWithin } from '../../../test/support/expectWithin';
import {
  buildFixesAlong,
  parsePoints,
  ROUTE_SHAPES,
  toRoutePoint,
} from '../../../test/support/fixtures/routes';
import type { LocationFix } from '../track';
import { buildRouteIndex } from './routeIndex';
import { getRemainingDistanceM } from './routeMatch';
import { advanceProgress, getRoutePosition, INITIAL_PROGRESS } from './routeProgress';

const { line, outAndBack, square, figureOfEight, loopOnStem } = ROUTE_SHAPES;

/** The match moves in steps of 25 m or more, and the fixes are 10 m apart. */
const TOLERANCE_M = 35;

const buildFixes = (path: string) => buildFixesAlong(parsePoints(path));
const buildIndex = (route: string) => buildRouteIndex(parsePoints(route).map(toRoutePoint));

function followRoute(route: string, fixes: LocationFix[]) {
  const index = buildIndex(route);
  const progress = fixes.reduce((state, fix) => advanceProgress(state, fix, index), INITIAL_PROGRESS);
  return { progress, remainingM: getRemainingDistanceM(getRoutePosition(progress), index.lengthM) };
}

describe('distance left', () => {
  test.each([
    ['before reaching the route', line, '900,0 500,0', 3000],
    ['along a line', line, '0,0 0,1000', 2000],
    ['on joining part-way', line, '500,2000 0,2000 0,2200', 800],
    ['at the far end, about to walk a line in reverse', line, '0,3000', 3000],
    ['along a line in reverse', line, '0,3000 0,2500', 2500],
    ['on joining part-way in reverse', line, '500,2000 0,2000 0,1800', 1800],
    ['after going back 100 m', line, '0,0 0,1000 0,900', 2100],
    ['after turning back', line, '0,0 0,1000 0,700', 700],
    ['on the way out of an out-and-back', outAndBack, '0,0 0,1000', 5000],
    ['on the way back of an out-and-back', outAndBack, '0,0 0,3000 0,1000', 1000],
    ['after turning early on an out-and-back', outAndBack, '0,0 0,2000 0,1700', 1700],
    ['on the way out, nearer to the line of the way back', '0,0 0,3000 30,3000 30,0', '30,0 30,1000', 5030],
    ['at the start of a circuit', square, '10,0', 4000],
    ['after starting just short of the end of a circuit', square, '150,0 0,0 0,300', 3700],
    ['at the end of a circuit', square, square, 0],
    ['round a circuit in reverse', square, '0,0 1000,0 1000,500', 2500],
    ['after a shortcut', square, '0,0 0,500 1000,500 1000,400', 1400],
    ['after a shortcut to the end of a circuit', square, '0,0 0,1000 900,1000 0,0', 0],
    ['on cutting back to the outward leg of a circuit', square, '0,0 0,1000 500,1000 0,500 0,400', 400],
    ['at the first crossing of a figure of eight', figureOfEight, '0,0 0,1000', 7000],
    [
      'at the second crossing of a figure of eight',
      figureOfEight,
      '0,0 0,2000 1000,2000 1000,1000 0,1000',
      3000,
    ],
    ['on the stem, after the loop', loopOnStem, '0,0 0,2000 1000,2000 1000,1000 0,1000 0,500', 500],
    ['on taking the loop the other way round', loopOnStem, '0,0 0,1000 500,1000', 4500],
  ])('%s', (_, route, path, expectedM) => {
    expectWithin(followRoute(route, buildFixes(path)).remainingM, expectedM, TOLERANCE_M);
  });

  test('after losing the signal round the turn of an out-and-back', () => {
    const fixes = buildFixes('0,0 0,3000 0,1700').filter((_, index) => index < 200 || index > 400);

    expectWithin(followRoute(outAndBack, fixes).remainingM, 1700, TOLERANCE_M);
  });
});

describe('status', () => {
  test.each([
    ['approaching', 'before the walker has reached the route', '80,0 500,0'],
    ['onRoute', '95 m from the route', '0,0 0,500 95,500 95,900'],
    ['offRoute', '105 m from the route', '0,0 0,500 105,500 105,900'],
    ['offRoute', 'on coming back to 60 m', '0,0 0,500 200,500 60,500 60,900'],
    ['onRoute', 'on coming back to 40 m', '0,0 0,500 200,500 40,500 40,900'],
    ['finished', 'at the end', line],
    ['finished', 'on walking on from the end', '0,0 0,3000 500,3000'],
  ])('is %s %s', (expected, _, path) => {
    expect(followRoute(line, buildFixes(path)).progress.status).toBe(expected);
  });

  test('one outlier fix does not leave the route', () => {
    const fixes = [...buildFixes('0,0 0,500'), ...buildFixes('300,500')];

    expect(followRoute(line, fixes).progress.status).toBe('onRoute');
  });

  test('one outlier fix does not rejoin the route', () => {
    const fixes = [...buildFixes('0,0 0,500 200,500'), ...buildFixes('0,500')];

    expect(followRoute(line, fixes).progress.status).toBe('offRoute');
  });

  test('fixes with hAccM above 30 do not leave the route', () => {
    const inaccurateFixes = buildFixes('0,500 400,500').map((fix) => ({ ...fix, hAccM: 31 }));

    expect(followRoute(line, [...buildFixes('0,0 0,500'), ...inaccurateFixes]).progress.status).toBe(
      'onRoute',
    );
  });
});

test('a fix that changes nothing returns the same object', () => {
  const { progress } = followRoute(line, buildFixes('0,0'));

  expect(advanceProgress(progress, buildFixes('5,5')[0]!, buildIndex(line))).toBe(progress);
});
