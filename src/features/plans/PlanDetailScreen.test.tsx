import { screen } from '@testing-library/react-native';
import { buildJanuaryPlan, buildPlan } from '../../../test/support/buildPlan';
import { storePlans } from '../../../test/support/plans';
import { getRecording } from '../../../test/support/recording';
import { fillField, pressButton, renderApp, runAndFlush } from '../../../test/support/renderApp';

async function openPlan(plan = buildPlan()) {
  const app = await renderApp(await storePlans(plan));
  await pressButton(new RegExp(`^${plan.destination}`));
  return app;
}

test('drafts the plan to the contact', async () => {
  const { platform } = await openPlan();

  await pressButton(/^Text Sam the plan/);

  expect(platform.sms.drafts[0]?.message).toContain('My walk plan: Helvellyn');
});

test('starts a walk linked to today’s plan', async () => {
  const { services } = await openPlan();

  await pressButton('Start this walk');

  expect(getRecording(services).walk.planId).toBe('plan-1');
});

test('offers no start before the plan’s day', async () => {
  await openPlan(buildJanuaryPlan(10));

  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.queryByText('Start this walk')).toBeNull();
});

test('shows an edit on return from the editor', async () => {
  await openPlan();

  await pressButton('Edit plan');
  await fillField('Where', 'Skiddaw');
  await pressButton('Save plan');

  expect(screen.getByRole('heading', { name: 'Skiddaw' })).toBeOnTheScreen();
});

test('a cancelled plan leaves the Dashboard', async () => {
  await openPlan();

  await pressButton('Cancel plan');
  await pressButton('Cancel plan');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('a cancelled plan can be rescheduled', async () => {
  const { services } = await renderApp(await storePlans(buildPlan({ outcome: 'cancelled' })));
  await pressButton(/^Past and cancelled/);
  await pressButton(/^Helvellyn/);

  await pressButton('Reschedule');
  await pressButton('Save plan');

  expect(await services.plans.listPlans()).toEqual([buildPlan()]);
});

test('offers the way to grant exact alarms', async () => {
  const { platform } = await openPlan();
  platform.notifications.areExactAlarmsAllowed = false;
  await runAndFlush(() => platform.lifecycle.setState('active'));

  await pressButton('Allow');

  expect(platform.notifications.areExactAlarmsAllowed).toBe(true);
  expect(screen.queryByText(/an hour late/)).toBeNull();
});
