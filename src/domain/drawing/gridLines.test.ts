import { getGridLines } from './gridLines';

const SIZE = { width: 200, height: 100 };
const GRID_ORIGIN = { eastingM: 336_500, northingM: 508_200 };

test('places kilometre lines with the digits of a grid reference', () => {
  expect(getGridLines({ gridOrigin: GRID_ORIGIN, metresPerPixel: 10 }, SIZE)).toEqual({
    eastings: [
      { offset: 50, label: '37' },
      { offset: 150, label: '38' },
    ],
    northings: [{ offset: 20, label: '08' }],
  });
});

test.each([
  [1, ['365', '366', '367']],
  [40, ['38', '40', '42', '44']],
  [400, ['40', '60', '80', '00']],
  [4000, []],
])('at %d m a pixel the eastings are %j', (metresPerPixel, expectedLabels) => {
  const { eastings } = getGridLines({ gridOrigin: GRID_ORIGIN, metresPerPixel }, SIZE);

  expect(eastings.map(({ label }) => label)).toEqual(expectedLabels);
});

test('has no lines without a grid', () => {
  expect(getGridLines({ gridOrigin: null, metresPerPixel: 10 }, SIZE)).toEqual({
    eastings: [],
    northings: [],
  });
});
