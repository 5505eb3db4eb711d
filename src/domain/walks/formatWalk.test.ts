import { METRIC_UNITS } from '../../../test/support/fixtures/units';
import { TEST_START_MS } from '../../../test/support/testTime';
import { formatWalkPeriod } from './formatWalk';

test.each([
  ['2027-01-02T09:05Z', '2027-01-02T15:48Z', 'Saturday 2 January · 09:05–15:48'],
  ['2026-12-20T09:05Z', '2026-12-20T15:48Z', '20 December 2026 · 09:05–15:48'],
  ['2027-01-02T21:00Z', '2027-01-03T06:30Z', 'Saturday 2 January · 21:00 to 06:30 on 3 January'],
])('formats %s to %s as "%s"', (start, end, expectedText) => {
  const period = { startedAtMs: Date.parse(start), endedAtMs: Date.parse(end) };

  expect(formatWalkPeriod(period, TEST_START_MS, METRIC_UNITS)).toBe(expectedText);
});
