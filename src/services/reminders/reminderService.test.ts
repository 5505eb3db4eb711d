import { millisecondsInMinute } from 'date-fns/constants';
import type { FakePlatform } from '../../../test/fakes/createFakePlatform';
import { buildPlan } from '../../../test/support/fixtures/plans';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchServices, returnToForeground } from '../../../test/support/services/lifecycle';
import { buildDateTrigger, listScheduledTriggers, storePlans } from '../../../test/support/services/plans';
import { grantSubscription } from '../../../test/support/services/subscription';
import { TEST_START_MS } from '../../../test/support/testTime';
import { createServices, type Services } from '../createServices';

const SIX_PM_MS = Date.parse('2027-01-09T18:00Z');

type Action = (services: Services) => Promise<unknown>;

async function readSchedule(platform: FakePlatform) {
  await flushPromises();
  return listScheduledTriggers(platform);
}

async function launchWithPlan() {
  const platform = await storePlans(buildPlan());
  return { platform, services: await launchServices(platform) };
}

async function launchWithDrinkReminder() {
  const platform = await storePlans();
  await grantSubscription(platform);
  const services = await launchServices(platform);
  await services.settings.updateSettings({ drinkOn: true, drinkMin: 30 });
  await services.recording.startWalk();
  await flushPromises();
  return { platform, services };
}

describe('the due-back reminder', () => {
  test('is scheduled offline and with the push toggle off', async () => {
    const platform = await storePlans(buildPlan());
    platform.network.isConnected = false;

    const { settings } = await launchServices(platform);

    expect(settings.store.getState().settings.notificationsOn).toBe(false);
    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('moves from 17:00 to 18:00 as soon as the plan is edited', async () => {
    const { platform, services } = await launchWithPlan();

    await services.plans.savePlan('plan-1', buildPlan({ dueBackAtMs: SIX_PM_MS }));

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('18:00')]);
  });

  test('moves at the next launch if the process died immediately after the edit', async () => {
    const { platform } = await launchWithPlan();
    await createServices(platform).plans.changeDueBack('plan-1', SIX_PM_MS);

    await launchServices(platform);

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('18:00')]);
  });

  test.each<[string, Action]>([
    ['deleted', ({ plans }) => plans.deletePlan('plan-1')],
    ['cancelled', ({ plans }) => plans.setOutcome('plan-1', 'cancelled')],
    ['closed as safely down', ({ plans }) => plans.setOutcome('plan-1', 'safelyDown')],
  ])('is cancelled when the plan is %s', async (_description, runAction) => {
    const { platform, services } = await launchWithPlan();

    await runAction(services);

    expect(await readSchedule(platform)).toEqual([]);
  });

  test.each<[string, Action]>([
    ['undone', ({ plans }) => plans.setOutcome('plan-1', null)],
    ['followed by a save', ({ plans }) => plans.savePlan('plan-1', buildPlan())],
  ])('returns when closing the plan is %s', async (_description, runAction) => {
    const { platform, services } = await launchWithPlan();
    await services.plans.setOutcome('plan-1', 'safelyDown');
    await flushPromises();

    await runAction(services);

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('is scheduled for a plan restored from a backup', async () => {
    const platform = await storePlans();
    const { plans } = await launchServices(platform);

    await plans.addPlan(buildPlan());

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('stays after Finish', async () => {
    const { platform, services } = await launchWithPlan();
    await services.recording.startWalk({ planId: 'plan-1', title: 'Helvellyn' });

    await services.recording.finishWalk();

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('stays when the plans cannot be read at launch', async () => {
    const { platform } = await launchWithPlan();
    platform.storage.failures.isReadFailing = true;

    await launchServices(platform);

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('stays when an inexact alarm is still pending after its time', async () => {
    const { platform } = await launchWithPlan();
    platform.clock.setNowMs(SIX_PM_MS);

    const { reminders } = await launchServices(platform);

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
    expect(reminders.store.getState().problem).toBeNull();
  });

  test('is scheduled again once exact alarms are granted', async () => {
    const platform = await storePlans(buildPlan());
    platform.notifications.areExactAlarmsAllowed = false;
    const { reminders } = await launchServices(platform);
    platform.notifications.scheduled.clear();

    await reminders.resolveProblem();

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('is scheduled on return from granting permission in the system settings', async () => {
    const platform = await storePlans(buildPlan());
    platform.push.permission = 'denied';
    await launchServices(platform);

    platform.push.permission = 'granted';
    platform.lifecycle.setState('active');

    expect(await readSchedule(platform)).toEqual([buildDateTrigger('17:00')]);
  });

  test('reports a scheduling failure', async () => {
    const platform = await storePlans(buildPlan());
    platform.notifications.isSchedulingFailing = true;

    const { reminders } = await launchServices(platform);

    expect(reminders.store.getState().problem).toBe('schedulingFailed');
  });
});

describe('the drink reminder', () => {
  test('repeats while a walk is recording', async () => {
    const { platform } = await launchWithDrinkReminder();

    expect(await readSchedule(platform)).toEqual([{ type: 'interval', intervalS: 30 * 60 }]);
  });

  test('follows a change of interval', async () => {
    const { platform, services } = await launchWithDrinkReminder();

    await services.settings.updateSettings({ drinkMin: 10 });

    expect(await readSchedule(platform)).toEqual([{ type: 'interval', intervalS: 10 * 60 }]);
  });

  test('is not postponed by a return to the foreground', async () => {
    const { platform } = await launchWithDrinkReminder();
    platform.clock.shiftNowMs(20 * millisecondsInMinute);

    await returnToForeground(platform);

    expect(platform.notifications.scheduled.get('drink')?.dueAtMs).toBe(
      TEST_START_MS + 30 * millisecondsInMinute,
    );
  });

  test.each<[string, Action]>([
    ['Finish', ({ recording }) => recording.finishWalk()],
    ['Discard', ({ recording }) => recording.discardWalk()],
    ['Pause', ({ recording }) => recording.pauseWalk()],
    ['its switch', ({ settings }) => settings.updateSettings({ drinkOn: false })],
    ['the end of the subscription', ({ entitlement }) => entitlement.saveSubscription(null)],
  ])('is cancelled by %s', async (_description, runAction) => {
    const { platform, services } = await launchWithDrinkReminder();

    await runAction(services);

    expect(await readSchedule(platform)).toEqual([]);
  });

  test('is cancelled at launch if it outlived its walk', async () => {
    const { platform } = await launchWithDrinkReminder();
    platform.storage.items.delete('currentWalk');

    await launchServices(platform);

    expect(await readSchedule(platform)).toEqual([]);
  });
});
