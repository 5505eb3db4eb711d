import {
  formatBearing,
  formatTurn,
  getBackBearingDeg,
  getCompassPoint,
  getTurnDeg,
  parseBearing,
} from './bearings';

test.each([
  [359.6, '000°'],
  [359.4, '359°'],
  [67, '067°'],
])('formats %d as %s', (bearingDeg, expectedText) => {
  expect(formatBearing(bearingDeg)).toBe(expectedText);
});

test.each([
  [247, 67],
  [180, 0],
  [0, 180],
])('gives %d° the back bearing %d°', (bearingDeg, expectedDeg) => {
  expect(getBackBearingDeg(bearingDeg)).toBe(expectedDeg);
});

test.each([
  [11, 'N'],
  [12, 'NNE'],
  [247, 'WSW'],
  [348, 'NNW'],
  [349, 'N'],
])('names %d° as %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});

test.each([
  [247, 224, 'Turn left 23°'],
  [350, 10, 'Turn right 20°'],
  [10, 350, 'Turn left 20°'],
  [357, 2, 'On bearing'],
  [2, 357, 'On bearing'],
  [356.6, 2, 'On bearing'],
  [356, 2, 'Turn right 6°'],
  [0, 180, 'Turn right 180°'],
])('guides heading %d° to target %d° with "%s"', (headingDeg, targetDeg, expectedText) => {
  expect(formatTurn(getTurnDeg(headingDeg, targetDeg))).toBe(expectedText);
});

test.each([
  ['5', 5],
  ['005', 5],
  [' 224° ', 224],
  ['0', 0],
  ['360', 0],
])('parses "%s" as %d', (text, expectedDeg) => {
  expect(parseBearing(text)).toBe(expectedDeg);
});

test.each(['', '°', '361', '-5', '22.5', '1e2', '2 4', '0005', 'NW'])('rejects the bearing "%s"', (text) => {
  expect(parseBearing(text)).toBeNull();
});
