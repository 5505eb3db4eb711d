import { buildJanuaryPlan, buildPlan } from '../../../test/support/fixtures/plans';
import { TEST_START_MS } from '../../../test/support/testTime';
import { formatPlanState, formatTimeLeft } from './formatPlan';

test.each([
  ['2027-01-09T09:41Z', '2027-01-09T16:30Z', 'in 6 h 49 min'],
  ['2027-01-09T16:30Z', '2027-01-09T16:30Z', 'now'],
  ['2027-01-09T16:50Z', '2027-01-09T16:30Z', '20 min overdue'],
  ['2027-03-28T00:30Z', '2027-03-28T02:30+01:00', 'in 1 h 00 min'],
  ['2027-10-31T00:30+01:00', '2027-10-31T02:30Z', 'in 3 h 00 min'],
])('at %s, a due-back time of %s is "%s"', (now, dueBack, expectedText) => {
  expect(formatTimeLeft(Date.parse(dueBack), Date.parse(now))).toBe(expectedText);
});

test.each([
  ['In 7 days', buildJanuaryPlan(16)],
  ['Tomorrow', buildJanuaryPlan(10)],
  ['Today', buildJanuaryPlan(9)],
  ['Under way', buildJanuaryPlan(8, { dueBackAtMs: TEST_START_MS + 1 })],
  ['Walking now', buildPlan({ id: 'recording' })],
  ['Walk finished', buildPlan({ walkId: 'walk-1' })],
  ['Overdue', buildJanuaryPlan(8)],
  ['Past', buildJanuaryPlan(1)],
  ['Safely down', buildPlan({ outcome: 'safelyDown' })],
  ['Cancelled', buildPlan({ outcome: 'cancelled' })],
])('names the state "%s"', (expectedText, plan) => {
  expect(formatPlanState(plan, { nowMs: TEST_START_MS, recordingPlanId: 'recording' })).toBe(expectedText);
});
