import { buildJanuaryPlan, buildPlan } from '../../../test/support/fixtures/plans';
import { TEST_START_MS } from '../../../test/support/testTime';
import { createDraft, moveStart, trimDraft, validateDraft } from './planDraft';

describe('createDraft', () => {
  test.each([
    ['2027-01-09T23:59Z', '2027-01-10T09:00Z'],
    ['2027-03-27T23:30Z', '2027-03-28T09:00+01:00'],
    ['2027-10-31T00:30+01:00', '2027-11-01T09:00Z'],
  ])('at %s starts the next morning, %s', (now, expectedStart) => {
    expect(createDraft(Date.parse(now), false, []).startAtMs).toBe(Date.parse(expectedStart));
  });

  test('for today starts before midnight, however late it is', () => {
    expect(createDraft(Date.parse('2027-01-09T23:59Z'), true, []).startAtMs).toBe(
      Date.parse('2027-01-09T23:55Z'),
    );
  });

  test('takes the contact of the latest plan that has one', () => {
    const plans = [buildPlan(), buildPlan({ contactName: '', contactPhone: '' })];

    expect(createDraft(TEST_START_MS, false, plans)).toMatchObject({
      contactName: 'Sam',
      contactPhone: '07700 900123',
    });
  });
});

test.each([
  ['the spring clock change', '2027-03-27T09:30Z', '2027-03-28T11:00+01:00'],
  ['the autumn clock change', '2027-10-30T09:30+01:00', '2027-10-31T11:00Z'],
  ['a change of start time', '2027-01-09T14:00Z', '2027-01-10T11:00Z'],
])('moveStart keeps an overnight plan due back at 11:00 across %s', (_, start, expectedDueBack) => {
  const draft = buildPlan({ dueBackAtMs: Date.parse('2027-01-10T11:00Z') });

  expect(moveStart(draft, Date.parse(start)).dueBackAtMs).toBe(Date.parse(expectedDueBack));
});

describe('validateDraft', () => {
  test.each([
    ['a complete plan', {}],
    ['a plan with no contact', { contactName: '', contactPhone: ' ' }],
    ['a due-back time on a later day', { dueBackAtMs: Date.parse('2027-01-11T08:00Z') }],
  ])('accepts %s', (_, overrides) => {
    expect(validateDraft(trimDraft(buildPlan(overrides)), TEST_START_MS)).toEqual({});
  });

  test.each([
    ['destination', ' '],
    ['dueBackAtMs', buildPlan().startAtMs],
    ['contactName', ''],
    ['contactPhone', ''],
    ['contactPhone', '123'],
  ])('reports %s of %j on that field alone', (field, value) => {
    const draft = trimDraft(buildPlan({ [field]: value }));

    expect(Object.keys(validateDraft(draft, TEST_START_MS))).toEqual([field]);
  });

  test('rejects a due-back time that has passed', () => {
    expect(validateDraft(buildJanuaryPlan(8), TEST_START_MS).dueBackAtMs).toContain('already passed');
  });

  test('lets an overdue plan keep its stored due-back time', () => {
    const plan = buildJanuaryPlan(8);

    expect(validateDraft(plan, TEST_START_MS, plan.dueBackAtMs)).toEqual({});
  });
});
