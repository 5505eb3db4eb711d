import { IMPERIAL_UNITS, METRIC_UNITS } from '../../../test/support/fixtures/units';
import {
  formatAccuracy,
  formatClimbRate,
  formatCount,
  formatDate,
  formatDistance,
  formatDuration,
  formatFileSize,
  formatHeight,
  formatPace,
  formatPercent,
  formatShortDuration,
  formatStopwatch,
  formatTime,
  formatTotalDistance,
} from '.';

test.each([
  [0, '0.00 km'],
  [250, '0.25 km'],
  [994, '0.99 km'],
  [999.6, '1.0 km'],
  [16_640, '16.6 km'],
  [1_234_500, '1,234.5 km'],
])('formats a distance of %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, METRIC_UNITS)).toBe(expected);
});

test('converts a distance to statute miles', () => {
  expect(formatDistance(16_093.44, IMPERIAL_UNITS)).toBe('10.0 mi');
});

test.each([
  [99_900, '99.9 km'],
  [99_960, '100 km'],
])('formats a total of %d m as %s', (distanceM, expected) => {
  expect(formatTotalDistance(distanceM, METRIC_UNITS)).toBe(expected);
});

test.each([
  [999.6, '1,000 m'],
  [-2.75, '−3 m'],
  [-0.4, '0 m'],
  [-0, '0 m'],
  [null, '–'],
])('formats a height of %s m as %s', (heightM, expected) => {
  expect(formatHeight(heightM, METRIC_UNITS)).toBe(expected);
});

test('converts a height to feet', () => {
  expect(formatHeight(914.4, IMPERIAL_UNITS)).toBe('3,000 ft');
});

test('formats accuracy in the height unit', () => {
  expect(formatAccuracy(8, { ...METRIC_UNITS, heightUnit: 'ft' })).toBe('±26 ft');
});

test.each([
  [METRIC_UNITS, '12 min/km'],
  [IMPERIAL_UNITS, '19 min/mi'],
])('formats the pace of 5 km/h in the distance unit (%#)', (units, expected) => {
  expect(formatPace(3600, 5000, units)).toBe(expected);
});

test('gives no pace over no distance', () => {
  expect(formatPace(60, 0, METRIC_UNITS)).toBe('–');
});

test('formats a climb rate per hour', () => {
  expect(formatClimbRate(300, 1800, METRIC_UNITS)).toBe('600 m/h');
});

test.each([
  [0, '0 min'],
  [-30, '0 min'],
  [59.4 * 60, '59 min'],
  [59.6 * 60, '1 h 00 min'],
  [3 * 3600, '3 h 00 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('omits the minute unit from a short duration of an hour or more', () => {
  expect(formatShortDuration(4 * 3600 + 58 * 60)).toBe('4 h 58');
});

test('truncates stopwatch seconds', () => {
  expect(formatStopwatch(3599.9)).toBe('0:59:59');
});

test.each([
  [0.156, '16%'],
  [-0.02, '−2%'],
  [-0.004, '0%'],
])('formats a ratio of %d as %s', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

test.each([
  [1, '1 walk'],
  [1200, '1,200 walks'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'walk')).toBe(expected);
});

test.each([
  [640_000, '640 KB'],
  [999_600, '1.0 MB'],
  [1_200_000_000, '1.2 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [true, '16:30'],
  [false, '4:30 pm'],
])('formats a time with uses24HourClock %s as %s', (uses24HourClock, expected) => {
  expect(formatTime(Date.parse('2027-01-02T16:30Z'), { ...METRIC_UNITS, uses24HourClock })).toBe(expected);
});

test('formats the local date, not the UTC date', () => {
  expect(formatDate(Date.parse('2027-06-30T23:30Z'), 'short')).toBe('Thu 1 Jul');
});
