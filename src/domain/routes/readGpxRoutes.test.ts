import { buildGpx, RECORDING_GPX } from '../../../test/support/fixtures/gpxDocuments';
import {
  buildRouteElement,
  buildSegmentedTrackElement,
  type LocalPoint,
  parsePoints,
  SUMMIT_AND_BACK,
} from '../../../test/support/fixtures/routes';
import { METRIC_UNITS } from '../../../test/support/fixtures/units';
import { GpxError, type GpxProblem } from '../gpx/gpxError';
import { runTaskSync } from '../incrementalTask';
import { formatRouteStats } from './formatRoute';
import { plannedRouteSchema } from './plannedRoute';
import { readGpxRoutes } from './readGpxRoutes';

const readRoutes = (xml: string) => runTaskSync(readGpxRoutes(xml, 'Weekend.GPX'));

const describeRoutes = (xml: string) =>
  readRoutes(xml).map((route) => `${route.name}: ${formatRouteStats(route, METRIC_UNITS)}`);

const buildNamedRoute = (name: string, points: string) => buildRouteElement(parsePoints(points), name);
const buildTrackGpx = (...segments: string[]) =>
  buildGpx(buildSegmentedTrackElement(...segments.map(parsePoints)));

test('reads the name, distance and ascent of a route', () => {
  expect(describeRoutes(buildGpx(buildRouteElement(SUMMIT_AND_BACK)))).toEqual([
    'High Fell: 10.0 km · 600 m of ascent',
  ]);
});

test('reads a recording as a route', () => {
  expect(describeRoutes(RECORDING_GPX)).toEqual(['Catbells: 1.1 km · 100 m of ascent']);
});

test('a route with no name takes that of the file', () => {
  expect(describeRoutes(buildGpx(buildNamedRoute('', '0,0 0,2000')))).toEqual([
    'Weekend: 2.0 km · no heights',
  ]);
});

test('joins the segments of a track, counting the gap between them', () => {
  expect(describeRoutes(buildTrackGpx('0,0 0,1000', '0,1500 0,3000'))).toEqual([
    'High Fell: 3.0 km · no heights',
  ]);
});

test('offers segments more than 2 km apart separately', () => {
  expect(describeRoutes(buildTrackGpx('0,0 0,1000', '0,3100 0,5100'))).toEqual([
    'High Fell, part 1: 1.0 km · no heights',
    'High Fell, part 2: 2.0 km · no heights',
  ]);
});

test('offers routes that run end to end both joined and singly', () => {
  const xml = buildGpx(buildNamedRoute('Day 1', '0,0 0,4000') + buildNamedRoute('Day 2', '0,4000 0,9000'));

  expect(describeRoutes(xml)).toEqual([
    'Weekend (2 routes joined): 9.0 km · no heights',
    'Day 1: 4.0 km · no heights',
    'Day 2: 5.0 km · no heights',
  ]);
});

test('does not add up a route and a track of the same line', () => {
  const xml = buildGpx(
    buildNamedRoute('Route', '0,0 0,4000') + buildSegmentedTrackElement(parsePoints('0,0 0,4000')),
  );

  expect(describeRoutes(xml)).toEqual(['Route: 4.0 km · no heights', 'High Fell: 4.0 km · no heights']);
});

test('GPS scatter at a stop adds no distance', () => {
  const xml = buildTrackGpx(`0,0 ${'0,1000 6,1000 '.repeat(100)}0,2000`);

  expect(describeRoutes(xml)).toEqual(['High Fell: 2.0 km · no heights']);
});

test('reduces a route of 15,000 points to a valid record under 350 KB', () => {
  const points = Array.from({ length: 15_000 }, (_, index): LocalPoint => [0, index * 30, 1234.56]);

  const [route] = readRoutes(buildGpx(buildRouteElement(points)));

  expect(JSON.stringify(plannedRouteSchema.parse(route)).length).toBeLessThan(350_000);
});

test.each<[string, string, GpxProblem]>([
  ['only waypoints', '<wpt lat="54" lon="-3"/>', { code: 'noSegments', waypointCount: 1 }],
  ['one point', buildNamedRoute('Dot', '0,0'), { code: 'routeTooShort' }],
  ['a route of 99 m', buildNamedRoute('Short', '0,0 0,99'), { code: 'routeTooShort' }],
  [
    'only GPS scatter at a stop',
    buildNamedRoute('Stop', `${'0,0 6,0 '.repeat(20)}0,0`),
    { code: 'routeTooShort' },
  ],
  ['a route of 501 km', buildNamedRoute('Long', '0,0 0,501000'), { code: 'routeTooLong' }],
  [
    '31 separate routes',
    buildNamedRoute('Copy', '0,0 0,4000').repeat(31),
    { code: 'tooManyRoutes', maxRouteCount: 30 },
  ],
])('rejects a file with %s', (_, content, problem) => {
  expect(() => readRoutes(buildGpx(content))).toThrow(new GpxError(problem));
});
