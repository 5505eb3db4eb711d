import { offsetCoordinate, PARIS } from '../../../test/support/fixtures/coordinates';
import { buildSummitFix } from '../../../test/support/fixtures/fixes';
import { fromGridPoint } from '../geo/nationalGrid';
import { getLeg } from './leg';

// On St Kilda grid north is 5.6° from true north. 3 km east and 4 km north is 5 km on atan(3/4) = 36.87°.
test('gives the grid bearing when northReference is grid', () => {
  const fix = buildSummitFix(fromGridPoint({ eastingM: 10_000, northingM: 900_000 }));
  const waypoint = fromGridPoint({ eastingM: 13_000, northingM: 904_000 });

  const leg = getLeg(fix, waypoint, { northReference: 'grid', hasArrived: false });

  expect(leg).toMatchObject({ bearingDeg: expect.closeTo(36.87, 0), distanceM: expect.closeTo(5000, -2) });
});

test('gives the true bearing when northReference is true', () => {
  const waypoint = { ...PARIS, lat: PARIS.lat - 0.1 };

  const leg = getLeg(buildSummitFix(PARIS), waypoint, { northReference: 'true', hasArrived: false });

  expect(leg.bearingDeg).toBeCloseTo(180);
});

test.each([
  [14, 5, false, 'arrived'],
  [16, 5, false, 'approaching'],
  [24, 25, false, 'arrived'],
  [29, 5, true, 'arrived'],
  [31, 5, true, 'approaching'],
  [5, 85, false, 'uncertain'],
  [86, 85, false, 'approaching'],
])('at %d m with hAccM %d and hasArrived %s, the status is %s', (distanceM, hAccM, hasArrived, expected) => {
  const fix = buildSummitFix({ hAccM });

  const leg = getLeg(fix, offsetCoordinate(fix, distanceM, 0), { northReference: 'grid', hasArrived });

  expect(leg.status).toBe(expected);
});
