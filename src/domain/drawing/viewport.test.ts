import { offsetCoordinate, PARIS } from '../../../test/support/fixtures/coordinates';
import type { Coordinate } from '../geo/coordinate';
import { fromGridPoint } from '../geo/nationalGrid';
import { getBounds } from './bounds';
import { fitViewport } from './viewport';

const FRAME = { x: 20, y: 100, width: 300, height: 200 };

const fitCoordinates = (...coordinates: Coordinate[]) => fitViewport(getBounds(coordinates)!, FRAME, 2);

test('centers a single coordinate in the frame', () => {
  expect(fitCoordinates(PARIS).toPoint(PARIS)).toEqual({ x: 170, y: 200 });
});

test.each([
  { limit: 'minMetresPerPixel', lengthM: 10, bearingDeg: 0, expectedMetresPerPixel: 2 },
  { limit: 'the height', lengthM: 6000, bearingDeg: 0, expectedMetresPerPixel: 6000 / 200 },
  { limit: 'the width', lengthM: 6000, bearingDeg: 90, expectedMetresPerPixel: 6000 / 300 },
])('the scale is limited by $limit', ({ lengthM, bearingDeg, expectedMetresPerPixel }) => {
  const viewport = fitCoordinates(PARIS, offsetCoordinate(PARIS, lengthM, bearingDeg));

  expect(viewport.metresPerPixel).toBeCloseTo(expectedMetresPerPixel, 1);
});

test('a route across the antimeridian keeps its own scale', () => {
  const start = { lat: -16.8, lon: 179.99 };

  expect(fitCoordinates(start, offsetCoordinate(start, 3000, 90)).metresPerPixel).toBeCloseTo(3000 / 300, 1);
});

test.each([
  ['Skye', 145_000, 820_000],
  ['the Lake District', 321_000, 507_000],
  ['Norfolk', 620_000, 310_000],
])('a 10 km square in %s is within 2 px of the National Grid', (_name, eastingM, northingM) => {
  const corner = fromGridPoint({ eastingM, northingM });
  const oppositeCorner = fromGridPoint({ eastingM: eastingM + 10_000, northingM: northingM + 10_000 });
  const { toPoint, gridOrigin, metresPerPixel } = fitCoordinates(corner, oppositeCorner);

  const { x, y } = toPoint(corner);

  const expectedX = (eastingM - gridOrigin!.eastingM) / metresPerPixel;
  const expectedY = (gridOrigin!.northingM - northingM) / metresPerPixel;
  expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(2);
});

test('has no grid outside Great Britain', () => {
  expect(fitCoordinates(PARIS).gridOrigin).toBeNull();
});

test('toCoordinate inverts toPoint where the grid is rotated', () => {
  const { toPoint, toCoordinate } = fitCoordinates({ lat: 57.2, lon: -6.2 });

  expect(toPoint(toCoordinate({ x: 31, y: 280 }))).toEqual({ x: expect.closeTo(31), y: expect.closeTo(280) });
});
