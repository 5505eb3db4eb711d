import { buildVertices } from '../../../test/support/fixtures/trackVertices';
import { interpolateVertex } from './interpolateVertex';

const CLIMB = buildVertices({ lat: 54 }, { lat: 55, altM: 120, band: 'climbing', gradient: 0.2 });

test('interpolates along an edge and reports its gradient', () => {
  expect(interpolateVertex(CLIMB, 'distanceM', 25)).toMatchObject({ lat: 54.25, altM: 105, gradient: 0.2 });
});

test('finds the distance at a timestamp', () => {
  expect(interpolateVertex(CLIMB, 'timestampMs', 30_000)?.distanceM).toBe(50);
});

test.each([
  [-50, 0],
  [500, 100],
])('clamps distanceM %d to %d', (distanceM, expectedDistanceM) => {
  expect(interpolateVertex(CLIMB, 'distanceM', distanceM)?.distanceM).toBe(expectedDistanceM);
});

test('a timestamp in a manual pause is where the pause began', () => {
  const vertices = buildVertices({}, {}, { isSectionStart: true, altM: 300 });

  expect(interpolateVertex(vertices, 'timestampMs', 90_000)).toBe(vertices[1]);
});

test('has no altitude on an edge that lacks one', () => {
  expect(interpolateVertex(buildVertices({}, { altM: null }), 'distanceM', 50)?.altM).toBeNull();
});

test('returns null for an empty track', () => {
  expect(interpolateVertex([], 'distanceM', 0)).toBeNull();
});
