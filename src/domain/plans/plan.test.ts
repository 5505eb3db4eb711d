import { buildPlan } from '../../../test/support/fixtures/plans';
import { planSchema } from './plan';

test.each([{ startAtMs: 1e20 }, { dueBackAtMs: -1 }, { destinationCoordinate: { lat: 91, lon: 0 } }])(
  'planSchema rejects %j',
  (overrides) => {
    expect(planSchema.safeParse(buildPlan(overrides)).success).toBe(false);
  },
);
