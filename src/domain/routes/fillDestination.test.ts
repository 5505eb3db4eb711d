import {
  buildRoute,
  type LocalPoint,
  parsePoints,
  toRoutePoint,
} from '../../../test/support/fixtures/routes';
import { fillDestination } from './fillDestination';

const EMPTY = { destination: '', destinationCoordinate: null };
const HIGH_FELL = buildRoute(parsePoints('0,0,100 0,1000,700 0,3000,200'), 'High Fell');
const LOW_MOOR = buildRoute(parsePoints('0,0 2000,0 500,0'), 'Low Moor');

function buildDestination(destination: string, point: LocalPoint) {
  const { lat, lon } = toRoutePoint(point);
  return { destination, destinationCoordinate: { lat, lon } };
}

test('an empty destination takes the name and the highest point of the route', () => {
  expect(fillDestination(EMPTY, HIGH_FELL, null)).toEqual(buildDestination('High Fell', [0, 1000]));
});

test('a route with no altitudes is pinned farthest from its start', () => {
  expect(fillDestination(EMPTY, LOW_MOOR, null)).toEqual(buildDestination('Low Moor', [2000, 0]));
});

test('keeps the walker’s own name and pin', () => {
  const own = { destination: 'Birthday walk', destinationCoordinate: { lat: 54, lon: -3 } };

  expect(fillDestination(own, LOW_MOOR, HIGH_FELL)).toEqual(own);
});

test('replacing a route replaces what it had filled in', () => {
  const filled = fillDestination(EMPTY, HIGH_FELL, null);

  expect(fillDestination(filled, LOW_MOOR, HIGH_FELL)).toEqual(buildDestination('Low Moor', [2000, 0]));
});

test('removing a route removes its pin and keeps the name', () => {
  const filled = fillDestination(EMPTY, HIGH_FELL, null);

  expect(fillDestination(filled, null, HIGH_FELL)).toEqual({
    destination: 'High Fell',
    destinationCoordinate: null,
  });
});
