import { expectWithin } from '../../../test/support/expectWithin';
import {
  buildFixesAlong,
  buildRoute,
  parsePoints,
  ROUTE_SHAPES,
} from '../../../test/support/fixtures/routes';
import { advanceFollowedRoute, createFollowedRoute } from './followedRoute';
import { getRouteAnalysis } from './plannedRoute';
import { getRemainingStats } from './routeEstimates';
import { getRoutePosition } from './routeProgress';

const { line, outAndBack, square, figureOfEight, loopOnStem } = ROUTE_SHAPES;

/** The match moves in steps of 25 m or more, and the fixes are 10 m apart. */
const TOLERANCE_M = 35;

function followRoute(routePath: string, walkedPath: string) {
  const { route, progress } = buildFixesAlong(parsePoints(walkedPath)).reduce(
    advanceFollowedRoute,
    createFollowedRoute(buildRoute(parsePoints(routePath))),
  );
  return { progress, remaining: getRemainingStats(getRouteAnalysis(route), getRoutePosition(progress)) };
}

describe('distance left of a circuit that is joined part-way', () => {
  test.each([
    ['on joining', square, '500,1000', 4000],
    ['after walking in to it', square, '500,1600 500,1000 800,1000', 3700],
    ['before the first point of the file', square, '500,1000 1000,1000 1000,0 500,0', 2000],
    ['after the first point of the file', square, '500,1000 1000,1000 1000,0 0,0 0,300', 1200],
    ['soon after setting off in reverse', square, '500,1000 400,1000', 3900],
    ['in reverse, after the first point of the file', square, '500,1000 0,1000 0,0 300,0', 2200],
    ['after turning back', square, '500,1000 1000,1000 1000,200 1000,600', 900],
    ['joined 150 m short of its end', square, '150,0 0,0 0,300', 3550],
    ['whose ends are 500 m apart', '0,0 0,2000 2000,2000 2000,0 500,0', '1000,0 0,0 0,300', 6700],
    ['on one loop of a figure of eight', figureOfEight, '1000,2000 1000,1000 -500,1000', 5500],
    ['at the crossing of a figure of eight', figureOfEight, '0,1000 0,1500', 7500],
  ])('%s', (_, route, path, expectedM) => {
    expectWithin(followRoute(route, path).remaining.distanceM, expectedM, TOLERANCE_M);
  });
});

test.each([
  ['a line', line, '0,1000 0,1500', 1500],
  ['an out-and-back', outAndBack, '0,1000 0,1500', 4500],
  ['the stem of a loop', loopOnStem, '0,500 0,800', 5200],
])('the route keeps its own end on joining %s part-way', (_, route, path, expectedM) => {
  expectWithin(followRoute(route, path).remaining.distanceM, expectedM, TOLERANCE_M);
});

test.each([
  ['onRoute', 'at the last point of the file', '500,1000 1000,1000 1000,0 0,0'],
  ['finished', 'back where it was joined', '500,1000 1000,1000 1000,0 0,0 0,1000 500,1000'],
  ['finished', 'back where it was joined, in reverse', '500,1000 0,1000 0,0 1000,0 1000,1000 500,1000'],
])('a circuit that is joined part-way is %s %s', (expectedStatus, _, path) => {
  expect(followRoute(square, path).progress.status).toBe(expectedStatus);
});

test('a circuit whose ends do not meet is finished back at its first point', () => {
  const route = '0,0 0,1000 1000,1000 1000,0 250,0';

  expect(followRoute(route, `0,-10 ${route} 0,-10`).progress.status).toBe('finished');
});

test.each([
  ['ahead', '1000,1000 1000,0 500,0', 300],
  ['behind', '1000,1000 0,1000 0,500', 0],
])('the ascent left of a circuit that is joined part-way, with its top %s', (_, path, expectedM) => {
  const route = '0,0,100 0,1000,400 1000,1000,100 1000,0,100 0,0,100';

  expectWithin(followRoute(route, path).remaining.ascentM, expectedM, 5);
});
