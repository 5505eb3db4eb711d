import type { Plan } from '../../src/domain/plans/plan';

/** Builds an open plan for 09:30 to 17:00 on the day of TEST_START_MS. */
export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    destination: 'Helvellyn',
    destinationCoordinate: null,
    startAtMs: Date.parse('2027-01-09T09:30Z'),
    dueBackAtMs: Date.parse('2027-01-09T17:00Z'),
    difficulty: 'hard',
    contactName: 'Sam',
    contactPhone: '07700 900123',
    walkId: null,
    outcome: null,
    ...overrides,
  };
}

/** Builds a plan for 09:30 to 17:00 on `dayOfMonth` of January 2027, with ID and destination "Fell <dayOfMonth>". */
export function buildJanuaryPlan(dayOfMonth: number, overrides: Partial<Plan> = {}): Plan {
  return buildPlan({
    id: `Fell ${dayOfMonth}`,
    destination: `Fell ${dayOfMonth}`,
    startAtMs: Date.UTC(2027, 0, dayOfMonth, 9, 30),
    dueBackAtMs: Date.UTC(2027, 0, dayOfMonth, 17),
    ...overrides,
  });
}
