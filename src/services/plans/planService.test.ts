import { buildJanuaryPlan, buildPlan } from '../../../test/support/fixtures/plans';
import { exportBackup } from '../../../test/support/services/backup';
import { launchServices } from '../../../test/support/services/lifecycle';
import { storePlans } from '../../../test/support/services/plans';
import { getRecording, launchAndStartWalk } from '../../../test/support/services/recording';
import { grantSubscription } from '../../../test/support/services/subscription';
import { storeWalk } from '../../../test/support/services/walks';
import { createServices, type Services } from '../createServices';

const PLAN_LINK = { planId: 'plan-1', title: 'Helvellyn' };
const buildPlans = (...daysOfMonth: number[]) => daysOfMonth.map((day) => buildJanuaryPlan(day));

async function launchPlannedWalk(): Promise<Services> {
  const services = await launchServices(await storePlans(buildPlan()));
  await services.recording.startWalk(PLAN_LINK);
  return services;
}

describe('storage', () => {
  test('a launch loads the plans in date order', async () => {
    const { plans } = await launchServices(await storePlans(...buildPlans(20, 9, 15)));

    expect(plans.store.getState().plans).toEqual(buildPlans(9, 15, 20));
  });

  test.each([
    ['plan/Fell 10', [11]],
    ['planIds', [10, 11]],
  ])('with %s damaged, the plans for days %j load', async (key, expectedDays) => {
    const platform = await storePlans(...buildPlans(10, 11));
    platform.storage.items.set(key, '{');

    const { plans } = await launchServices(platform);

    expect(await plans.listPlans()).toEqual(buildPlans(...expectedDays));
  });

  test('a save after a failed read keeps the stored plans', async () => {
    const platform = await storePlans(...buildPlans(10));
    platform.storage.failures.isReadFailing = true;
    const { plans } = await launchServices(platform);
    platform.storage.failures.isReadFailing = false;

    await plans.savePlan('Fell 11', buildJanuaryPlan(11));

    expect(await createServices(platform).plans.listPlans()).toEqual(buildPlans(10, 11));
  });

  test('deletePlan removes the plan and its content, even on a full disk', async () => {
    const platform = await storePlans(buildPlan());
    platform.storage.items.set('planContent/plan-1/route', '{}');
    const { plans } = await launchServices(platform);
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

    await plans.deletePlan('plan-1');

    expect([...platform.storage.items.keys()].filter((key) => key.includes('plan-1'))).toEqual([]);
  });

  test('addPlan leaves a plan with the same ID as it is', async () => {
    const { plans } = await launchServices(await storePlans(buildPlan()));

    expect(await plans.addPlan(buildPlan({ destination: 'Skiddaw' }))).toBe(false);
    expect(await plans.listPlans()).toEqual([buildPlan()]);
  });
});

describe('with many closed plans', () => {
  const CLOSED_PLANS = Array.from({ length: 15 }, (_, index) =>
    buildJanuaryPlan(10 + index, { outcome: 'cancelled' }),
  );
  const OPEN_PLAN = buildPlan();

  test('a launch loads only the open plans and the latest 10 closed ones', async () => {
    const { plans } = await launchServices(await storePlans(...CLOSED_PLANS, OPEN_PLAN));

    expect(plans.store.getState().plans).toEqual([OPEN_PLAN, ...CLOSED_PLANS.slice(-10)]);
  });

  test('a launch loads an open plan that was saved before all of them', async () => {
    const { plans } = await launchServices(await storePlans(OPEN_PLAN, ...CLOSED_PLANS));

    expect(plans.store.getState().plans).toContainEqual(OPEN_PLAN);
  });

  test('a launch lists no keys', async () => {
    const platform = await storePlans(...CLOSED_PLANS);
    await storeWalk(platform);
    const getAllKeys = jest.spyOn(platform.storage, 'getAllKeys');

    await launchServices(platform);

    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('listPlans returns all of them', async () => {
    const { plans } = await launchServices(await storePlans(...CLOSED_PLANS));

    expect(await plans.listPlans()).toEqual(CLOSED_PLANS);
  });

  test('deleting a walk unlinks a plan that the launch did not load', async () => {
    const platform = await storePlans(OPEN_PLAN);
    const services = await launchServices(platform);
    await services.recording.startWalk(PLAN_LINK);
    const walk = await services.recording.finishWalk();
    await services.plans.setOutcome('plan-1', 'safelyDown');
    await Promise.all(CLOSED_PLANS.map(services.plans.addPlan));
    const { plans, walks } = await launchServices(platform);

    await walks.deleteWalk(walk!.id);

    expect(await plans.listPlans()).toContainEqual(buildPlan({ outcome: 'safelyDown', walkId: null }));
  });

  test('a backup includes all of them', async () => {
    const { report } = await exportBackup(await storePlans(...CLOSED_PLANS));

    expect(report.included.planCount).toBe(CLOSED_PLANS.length);
  });
});

describe('the free limit', () => {
  test('refuses a fourth upcoming plan', async () => {
    const { plans } = await launchServices(await storePlans(...buildPlans(10, 11, 12)));

    expect(await plans.savePlan('new', buildJanuaryPlan(13))).toBe('limitReached');
    expect(await plans.listPlans()).toHaveLength(3);
  });

  test.each([
    ['today’s plan', buildPlan()],
    ['a cancelled plan', buildJanuaryPlan(20, { id: 'plan-1', outcome: 'cancelled' })],
  ])('refuses to reschedule %s as a fourth', async (_description, plan) => {
    const { plans } = await launchServices(await storePlans(plan, ...buildPlans(10, 11, 12)));

    expect(await plans.savePlan('plan-1', buildJanuaryPlan(13))).toBe('limitReached');
  });

  test('does not apply to a subscriber', async () => {
    const platform = await storePlans(...buildPlans(10, 11, 12));
    await grantSubscription(platform);
    const { plans } = await launchServices(platform);

    expect(await plans.savePlan('new', buildJanuaryPlan(13))).toBe('saved');
  });

  test('leaves the plans of a lapsed subscriber editable', async () => {
    const { plans } = await launchServices(await storePlans(...buildPlans(10, 11, 12, 13, 14)));

    expect(await plans.savePlan('Fell 14', buildJanuaryPlan(20))).toBe('saved');
    expect(await plans.listPlans()).toHaveLength(5);
  });
});

describe('the link to a walk', () => {
  test.each([
    [9, 'new'],
    [10, null],
  ])('a plan for %d January saved mid-walk on the 9th sets planId to %j', async (day, expectedPlanId) => {
    const { services } = await launchAndStartWalk();

    await services.plans.savePlan('new', buildJanuaryPlan(day));

    expect(getRecording(services).walk.planId).toBe(expectedPlanId);
  });

  test('Finish marks the plan done', async () => {
    const { plans, recording } = await launchPlannedWalk();

    const walk = await recording.finishWalk();

    expect(await plans.listPlans()).toEqual([buildPlan({ walkId: walk!.id })]);
  });

  test('a launch marks the plan done if the process died during Finish', async () => {
    const platform = await storePlans(buildPlan());
    const { recording } = createServices(platform);
    await recording.startWalk(PLAN_LINK);
    const walk = await recording.finishWalk();

    const { plans } = await launchServices(platform);

    expect(await plans.listPlans()).toEqual([buildPlan({ walkId: walk!.id })]);
  });

  test('deleting the finished walk makes the plan active again', async () => {
    const { plans, recording, walks } = await launchPlannedWalk();
    const walk = await recording.finishWalk();

    await walks.deleteWalk(walk!.id);

    expect(await plans.listPlans()).toEqual([buildPlan()]);
  });

  test('a plan postponed mid-walk is still upcoming after Finish', async () => {
    const { plans, recording } = await launchPlannedWalk();
    const postponedPlan = buildJanuaryPlan(16, { id: 'plan-1' });
    await plans.savePlan('plan-1', postponedPlan);

    await recording.finishWalk();

    expect(await plans.listPlans()).toEqual([postponedPlan]);
  });

  test('a plan cancelled mid-walk is still unwalked after Finish', async () => {
    const { plans, recording } = await launchPlannedWalk();
    await plans.setOutcome('plan-1', 'cancelled');

    await recording.finishWalk();

    expect(await plans.listPlans()).toEqual([buildPlan({ outcome: 'cancelled' })]);
  });

  test.each<[string, (services: Services) => Promise<void>]>([
    ['deleted', ({ plans }) => plans.deletePlan('plan-1')],
    ['cancelled', ({ plans }) => plans.setOutcome('plan-1', 'cancelled')],
  ])('a walk whose plan was %s takes the next plan for today', async (_description, removePlan) => {
    const services = await launchPlannedWalk();
    await removePlan(services);

    await services.plans.savePlan('new', buildJanuaryPlan(9));

    expect(getRecording(services).walk).toMatchObject({ planId: 'new', title: 'Fell 9' });
  });

  test('a walk keeps its plan when the walker is safely down before Finish', async () => {
    const services = await launchPlannedWalk();

    await services.plans.setOutcome('plan-1', 'safelyDown');

    expect(getRecording(services).walk).toMatchObject(PLAN_LINK);
  });

  test('a walk takes the edited destination of its plan as its title', async () => {
    const services = await launchPlannedWalk();

    await services.plans.savePlan('plan-1', buildPlan({ destination: 'Catbells' }));

    expect(getRecording(services).walk.title).toBe('Catbells');
  });

  test('a discarded walk leaves the plan active', async () => {
    const { plans, recording } = await launchPlannedWalk();

    await recording.discardWalk();

    expect(await plans.listPlans()).toEqual([buildPlan()]);
  });
});
