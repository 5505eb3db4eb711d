import type { Plan } from '../../../src/domain/plans/plan';
import { createServices } from '../../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';

/** Returns a platform that allows notifications and holds `plans` for its next launch. */
export async function storePlans(...plans: Plan[]): Promise<FakePlatform> {
  const platform = createFakePlatform();
  platform.push.permission = 'granted';
  await Promise.all(plans.map(createServices(platform).plans.addPlan));
  return platform;
}

/** Reads through new services, so that a rendered app is not updated outside `act`. */
export const listStoredPlans = (platform: FakePlatform) => createServices(platform).plans.listPlans();

export function listScheduledTriggers({ notifications }: FakePlatform) {
  return [...notifications.scheduled.values()].map(({ trigger }) => trigger);
}

/** Builds the trigger of a reminder at `time`, such as "17:00", on the day of TEST_START_MS. */
export const buildDateTrigger = (time: string) => ({
  type: 'date',
  timestampMs: Date.parse(`2027-01-09T${time}Z`),
});
