import { buildJanuaryPlan, buildPlan } from '../../../test/support/fixtures/plans';
import { TEST_START_MS } from '../../../test/support/testTime';
import {
  exceedsFreeLimit,
  getPlanStatus,
  isPlanForToday,
  isPlanOpen,
  isPlanOverdue,
  selectSafetyPlan,
} from './planStatus';

const buildContext = (now: string, recordingPlanId: string | null = null) => ({
  nowMs: Date.parse(now),
  recordingPlanId,
});

describe('getPlanStatus', () => {
  test.each([
    ['in winter', '2027-01-10T09:00Z', '2027-01-10T00:00Z'],
    ['in summer', '2027-07-10T09:00+01:00', '2027-07-09T23:00Z'],
    ['on the day of the spring clock change', '2027-03-28T09:00+01:00', '2027-03-28T00:00Z'],
    ['on the day after the spring clock change', '2027-03-29T09:00+01:00', '2027-03-28T23:00Z'],
    ['on the day of the autumn clock change', '2027-10-31T09:00Z', '2027-10-30T23:00Z'],
    ['on the day after the autumn clock change', '2027-11-01T09:00Z', '2027-11-01T00:00Z'],
  ])('becomes active at local midnight %s', (_, start, midnight) => {
    const plan = buildPlan({ startAtMs: Date.parse(start) });

    expect(getPlanStatus(plan, Date.parse(midnight) - 1)).toBe('upcoming');
    expect(getPlanStatus(plan, Date.parse(midnight))).toBe('active');
  });

  test.each([
    [{ walkId: 'walk-1' }, 'done'],
    [{ outcome: 'safelyDown' }, 'done'],
    [{ outcome: 'cancelled' }, 'cancelled'],
  ] as const)('with %j is %s', (overrides, expectedStatus) => {
    expect(getPlanStatus(buildPlan(overrides), TEST_START_MS)).toBe(expectedStatus);
  });
});

describe('a plan due back at 17:00 on 9 January', () => {
  test.each([
    ['2027-01-09T16:59Z', false],
    ['2027-01-09T17:00Z', true],
    ['2027-01-10T00:01Z', true],
  ])('at %s is overdue: %s', (now, expected) => {
    expect(isPlanOverdue(buildPlan(), buildContext(now))).toBe(expected);
  });

  test('stays open for two days', () => {
    expect(isPlanOpen(buildPlan(), buildContext('2027-01-11T16:59Z'))).toBe(true);
    expect(isPlanOpen(buildPlan(), buildContext('2027-01-11T17:00Z'))).toBe(false);
  });

  test('stays open for as long as its walk is unfinished', () => {
    expect(isPlanOpen(buildPlan(), buildContext('2027-01-20T09:00Z', 'plan-1'))).toBe(true);
  });

  test('stays open after its walk finishes', () => {
    expect(isPlanOpen(buildPlan({ walkId: 'walk-1' }), buildContext('2027-01-09T15:00Z'))).toBe(true);
  });

  test.each(['safelyDown', 'cancelled'] as const)('closes with outcome %s', (outcome) => {
    expect(isPlanOpen(buildPlan({ outcome }), buildContext('2027-01-09T15:00Z', 'plan-1'))).toBe(false);
  });
});

test.each([
  ['today’s plan', buildJanuaryPlan(9), true],
  ['tomorrow’s plan', buildJanuaryPlan(10), false],
  ['yesterday’s overdue plan', buildJanuaryPlan(8), false],
  ['yesterday’s plan that is due back today', buildJanuaryPlan(8, { dueBackAtMs: TEST_START_MS + 1 }), true],
  ['a plan already walked', buildJanuaryPlan(9, { walkId: 'walk-1' }), false],
])('isPlanForToday classifies %s', (_, plan, expected) => {
  expect(isPlanForToday(plan, TEST_START_MS)).toBe(expected);
});

describe('selectSafetyPlan', () => {
  const morningPlan = buildPlan({ id: 'morning' });
  const eveningPlan = buildPlan({ id: 'evening', startAtMs: Date.parse('2027-01-09T16:00Z') });

  test('ignores an upcoming plan', () => {
    expect(selectSafetyPlan([buildJanuaryPlan(10)], buildContext('2027-01-09T23:59Z'))).toBeNull();
  });

  test.each([
    ['2027-01-09T07:00Z', 'morning'],
    ['2027-01-09T12:00Z', 'morning'],
    ['2027-01-09T16:30Z', 'evening'],
  ])('at %s selects the %s plan', (now, expectedId) => {
    expect(selectSafetyPlan([morningPlan, eveningPlan], buildContext(now))?.id).toBe(expectedId);
  });

  test('prefers the plan of the walk in progress', () => {
    expect(selectSafetyPlan([morningPlan, eveningPlan], buildContext('2027-01-09T16:30Z', 'morning'))).toBe(
      morningPlan,
    );
  });

  test('prefers a plan that was walked and not closed to a later one on its day', () => {
    const walkedPlan = { ...morningPlan, walkId: 'walk-1' };

    expect(selectSafetyPlan([walkedPlan, eveningPlan], buildContext('2027-01-09T16:30Z'))).toBe(walkedPlan);
  });

  test('prefers a plan that has started today to one left open yesterday', () => {
    const plans = [buildJanuaryPlan(8, { walkId: 'walk-1' }), morningPlan];

    expect(selectSafetyPlan(plans, buildContext('2027-01-09T10:00Z'))).toBe(morningPlan);
  });
});

describe('exceedsFreeLimit', () => {
  const upcomingPlans = [10, 11, 12].map((day) => buildJanuaryPlan(day));

  test.each([
    ['a fourth upcoming plan', buildJanuaryPlan(13), true],
    ['a plan for today', buildJanuaryPlan(9), false],
    ['an edit of an upcoming plan', buildJanuaryPlan(20, { id: 'Fell 10' }), false],
  ])('with three upcoming plans, assesses %s', (_, plan, expected) => {
    expect(exceedsFreeLimit(plan, upcomingPlans, TEST_START_MS)).toBe(expected);
  });

  test('counts neither today’s plans nor cancelled ones', () => {
    const plans = [
      ...upcomingPlans.slice(1),
      buildJanuaryPlan(9),
      buildJanuaryPlan(20, { outcome: 'cancelled' }),
    ];

    expect(exceedsFreeLimit(buildJanuaryPlan(13), plans, TEST_START_MS)).toBe(false);
  });
});
