import { PARIS } from '../../../test/support/fixtures/coordinates';
import { buildSummitPosition } from '../../../test/support/fixtures/fixes';
import { IMPERIAL_UNITS, METRIC_UNITS } from '../../../test/support/fixtures/units';
import { formatDegrees, formatFixAge, formatPosition, spellSquareLetters } from './positionText';

describe('formatPosition', () => {
  test.each([
    ['a good fix', {}, 0, 'NY 215 072 · 54.45412, -3.21167 · ±8 m · 978 m'],
    ['a fix with no altitude', { altM: null }, 0, 'NY 215 072 · 54.45412, -3.21167 · ±8 m'],
    ['a fix at sea level', { altM: 0 }, 0, 'NY 215 072 · 54.45412, -3.21167 · ±8 m · 0 m'],
    ['a fix abroad', { ...PARIS, altM: 35 }, 0, '48.85660, 2.35220 · ±8 m · 35 m'],
    ['a poor fix', { hAccM: 120 }, 0, 'NY 215 072 · 54.45412, -3.21167 · ±120 m · 978 m · Poor fix'],
    ['an old fix', {}, 600, 'NY 215 072 · 54.45412, -3.21167 · ±8 m · 978 m · Old fix, 10 min ago'],
  ])('formats %s', (_, overrides, ageS, expected) => {
    expect(formatPosition(buildSummitPosition(overrides, ageS), METRIC_UNITS)).toBe(expected);
  });

  test('uses the chosen height unit', () => {
    expect(formatPosition(buildSummitPosition(), IMPERIAL_UNITS)).toBe(
      'NY 215 072 · 54.45412, -3.21167 · ±26 ft · 3,209 ft',
    );
  });
});

test('gives no sign to a longitude that rounds to zero', () => {
  expect(formatDegrees({ lat: 51.5, lon: -0.000001 })).toBe('51.50000, 0.00000');
});

test.each([
  ['NY 215 072', 'November Yankee'],
  ['SJ 072 318', 'Sierra Juliet'],
  ['HZ 208 734', 'Hotel Zulu'],
])('spells the letters of %s as %s', (gridReference, expected) => {
  expect(spellSquareLetters(gridReference)).toBe(expected);
});

test.each([
  [9, 'just now'],
  [59.9, '59 sec ago'],
  [60, '1 min ago'],
  [3900, '1 h 05 min ago'],
  [2 * 86_400, '2 days ago'],
])('formats an age of %d s as %j', (ageS, expected) => {
  expect(formatFixAge(ageS)).toBe(expected);
});
