import { getScaleBar } from './scaleBar';

test.each([
  [2, 'km', '100 m', 100],
  [10, 'km', '500 m', 500],
  [30, 'km', '2 km', 2000],
  [2, 'mi', '0.1 mi', 160.9344],
  [30, 'mi', '1 mi', 1609.344],
] as const)('at %d m a pixel in %s the bar is %s', (metresPerPixel, distanceUnit, label, lengthM) => {
  expect(getScaleBar(metresPerPixel, distanceUnit)).toEqual({
    label,
    width: expect.closeTo(lengthM / metresPerPixel),
  });
});
