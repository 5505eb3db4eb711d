import {
  buildRoute,
  type LocalPoint,
  parsePoints,
  toRoutePoint,
} from '../../../test/support/fixtures/routes';
import { IMPERIAL_UNITS, METRIC_UNITS } from '../../../test/support/fixtures/units';
import type { Units } from '../format';
import { describeMissingHeights, describeRouteOffset } from './formatRoute';
import { getRouteAnalysis } from './plannedRoute';
import { buildRouteIndex } from './routeIndex';

const analyzePoints = (points: string) => getRouteAnalysis(buildRoute(parsePoints(points)));

test.each<[LocalPoint, Units, string]>([
  [[183, 500], METRIC_UNITS, '180 m to the west'],
  [[10, -200], METRIC_UNITS, '200 m to the north'],
  [[-900, 2200], METRIC_UNITS, '1.5 km to the south-east'],
  [[183, 500], IMPERIAL_UNITS, '195 yd to the west'],
  [[-3220, 500], IMPERIAL_UNITS, '2.0 mi to the east'],
])('describes the way to the route from %j', (position, units, expected) => {
  const index = buildRouteIndex(parsePoints('0,0 0,1000').map(toRoutePoint));

  expect(describeRouteOffset(index, toRoutePoint(position), units)).toBe(`The route is ${expected}.`);
});

test('warns when part of a route has no heights', () => {
  expect(describeMissingHeights(analyzePoints('0,0,100 0,1000,200 0,2000 0,3000'))).toMatch(
    /^Part of this route/,
  );
});

test('has no warning for a route with every height', () => {
  expect(describeMissingHeights(analyzePoints('0,0,100 0,1000,200'))).toBeNull();
});
