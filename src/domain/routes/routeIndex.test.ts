import * as fc from 'fast-check';
import { type LocalPoint, parsePoints, toRoutePoint } from '../../../test/support/fixtures/routes';
import { buildRouteIndex, projectOntoRoute } from './routeIndex';

function projectPoint(route: LocalPoint[], position: LocalPoint) {
  return projectOntoRoute(buildRouteIndex(route.map(toRoutePoint)), toRoutePoint(position), 100);
}

test.each<[string, string, LocalPoint, number[][]]>([
  ['beside a long edge', '0,0 0,5000', [30, 2000], [[2000, 30]]],
  ['before the start', '0,0 0,500 0,1000', [0, -400], [[0, 400]]],
  ['beyond the end', '0,0 0,500 0,1000', [0, 1300], [[1000, 300]]],
  ['outside a corner', '0,0 0,1000 1000,1000', [-30, 1040], [[1000, 50]]],
  ['beside a repeated point', '0,0 0,500 0,500 0,1000', [20, 510], [[510, 20]]],
  [
    'between two passes',
    '0,0 0,1000 80,1000 80,0',
    [50, 200],
    [
      [1880, 30],
      [200, 50],
    ],
  ],
])('gives [distanceM, offsetM] for a position %s', (_, route, position, expected) => {
  const projections = projectPoint(parsePoints(route), position);

  expect(projections.map(({ distanceM, offsetM }) => [distanceM, offsetM].map(Math.round))).toEqual(expected);
});

test('finds the same nearest offset as a search of every edge', () => {
  const metres = fc.integer({ min: -3000, max: 3000 });
  const eastingsM = fc.array(fc.integer({ min: -200, max: 200 }), { minLength: 100, maxLength: 150 });

  fc.assert(
    fc.property(eastingsM, fc.tuple(metres, metres), (eastings, position) => {
      const route = eastings.map((eastM, index): LocalPoint => [eastM, index * 40 - 2000]);
      const edgeOffsetsM = route
        .slice(1)
        .map((to, index) => projectPoint([route[index]!, to], position)[0]!.offsetM);

      expect(projectPoint(route, position)[0]?.offsetM).toBeCloseTo(Math.min(...edgeOffsetsM));
    }),
    { seed: 1, numRuns: 50 },
  );
});
