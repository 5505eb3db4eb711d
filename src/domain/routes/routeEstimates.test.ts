import { buildRoute, parsePoints, SUMMIT_AND_BACK } from '../../../test/support/fixtures/routes';
import { getRouteAnalysis } from './plannedRoute';
import { addNaismithTimes, getRemainingStats } from './routeEstimates';

/** Up 400 m, down 100 m and up 200 m, over 2 km each. */
const TWO_TOPS = getRouteAnalysis(buildRoute(parsePoints('0,0,100 0,2000,500 0,4000,400 0,6000,600')));

test.each([
  { distanceM: 0, isReversed: false, expectedM: 600 },
  { distanceM: 1000, isReversed: false, expectedM: 400 },
  { distanceM: 3000, isReversed: false, expectedM: 200 },
  { distanceM: 6000, isReversed: false, expectedM: 0 },
  { distanceM: 6000, isReversed: true, expectedM: 100 },
  { distanceM: 3000, isReversed: true, expectedM: 50 },
])(
  '$expectedM m of ascent is left at $distanceM m when isReversed is $isReversed',
  ({ expectedM, ...position }) => {
    expect(getRemainingStats(TWO_TOPS, position).ascentM).toBeCloseTo(expectedM, 0);
  },
);

test('the time left on a route with no altitudes is for its distance', () => {
  const analysis = getRouteAnalysis(buildRoute(parsePoints('0,0 0,6000')));

  expect(getRemainingStats(analysis, { distanceM: 1000, isReversed: false }).naismithS).toBe(3600);
});

test('gives the time for the ascent to the band that climbs', () => {
  const { climbing, descending } = addNaismithTimes(getRouteAnalysis(buildRoute(SUMMIT_AND_BACK))).stats
    .bands;

  expect([climbing.seconds, descending.seconds]).toEqual([7200, 3600]);
});
