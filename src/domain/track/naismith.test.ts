import { calculateNaismithS, compareWithNaismith, getNaismithEstimate } from './naismith';

test('allows 3 h for 10 km with 600 m of ascent', () => {
  expect(calculateNaismithS(10_000, 600)).toBe(3 * 3600);
});

test('rounds the two parts so that they add up to the estimate', () => {
  // 12.6 min for the distance and 10.6 min for the ascent: 23.2 min, although 13 + 11 = 24.
  const estimate = getNaismithEstimate({ distanceM: 1050, ascentM: 106 });

  expect(estimate).toEqual({ estimateS: 23 * 60, distanceS: 13 * 60, ascentS: 10 * 60 });
});

test('takes the difference between the rounded times', () => {
  // 20.4 min − 12.6 min would round to 8 min beside the displayed 20 min and 13 min.
  const comparison = compareWithNaismith({ distanceM: 1050, ascentM: 0, movingS: 20.4 * 60 });

  expect(comparison.differenceS).toBe(7 * 60);
});

test('gives a negative ratio for a walk that beat the estimate', () => {
  const comparison = compareWithNaismith({ distanceM: 10_000, ascentM: 0, movingS: 90 * 60 });

  expect(comparison.differenceRatio).toBe(-0.25);
});

test('gives no ratio when the estimate rounds to 0 min', () => {
  const comparison = compareWithNaismith({ distanceM: 10, ascentM: 0, movingS: 40 });

  expect(comparison.differenceRatio).toBeNull();
});
