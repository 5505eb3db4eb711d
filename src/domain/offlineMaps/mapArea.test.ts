import { HELVELLYN, offsetCoordinate } from '../../../test/support/fixtures/coordinates';
import { IMPERIAL_UNITS } from '../../../test/support/fixtures/units';
import { formatAreaSize, getAreaSize, getMapArea, isAreaCovered, isAreaTooLarge } from './mapArea';

const SOUTHERN_PIN = offsetCoordinate(HELVELLYN, 3000, 180);

const buildRoute = (lengthM: number, bearingDeg: number) => [
  HELVELLYN,
  offsetCoordinate(HELVELLYN, lengthM, bearingDeg),
];

test('a plan with no pin and no route has no area', () => {
  expect(getMapArea(null, [])).toBeNull();
});

test.each([
  ['a pin by 8 km', HELVELLYN, [], 16_000, 16_000],
  ['a route by 2 km', null, buildRoute(10_000, 0), 4000, 14_000],
  ['a route and its pin by 2 km', SOUTHERN_PIN, buildRoute(10_000, 0), 4000, 17_000],
])('the area extends past %s', (_description, pin, route, expectedWidthM, expectedHeightM) => {
  expect(getAreaSize(getMapArea(pin, route)!.bounds)).toEqual({
    widthM: expect.closeTo(expectedWidthM, 0),
    heightM: expect.closeTo(expectedHeightM, 0),
  });
});

test('the bounds stay valid at the pole', () => {
  expect(getMapArea({ lat: 90, lon: 180 }, [])!.bounds).toMatchObject({ west: -180, north: 90, east: 180 });
});

test.each([
  [45_000, 0, false],
  [47_000, 0, true],
  [45_000, 90, false],
  [47_000, 90, true],
])('with its margins, a route of %d m on bearing %d exceeds 50 km: %s', (lengthM, bearingDeg, expected) => {
  expect(isAreaTooLarge(getMapArea(null, buildRoute(lengthM, bearingDeg))!.bounds)).toBe(expected);
});

describe.each([0, 90, 180, 270])('after the pin moves on bearing %d', (bearingDeg) => {
  test.each([
    [3900, true],
    [4100, false],
  ])('by %d m, the saved bounds cover it: %s', (distanceM, expected) => {
    const movedArea = getMapArea(offsetCoordinate(HELVELLYN, distanceM, bearingDeg), [])!;

    expect(isAreaCovered(movedArea, getMapArea(HELVELLYN, [])!.bounds)).toBe(expected);
  });
});

test('formats a size in the distance unit', () => {
  expect(formatAreaSize({ widthM: 16_093, heightM: 8047 }, IMPERIAL_UNITS)).toMatch(/^10\s×\s5\smi$/);
});
