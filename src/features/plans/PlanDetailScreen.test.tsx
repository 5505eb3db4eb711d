import { screen } from '@testing-library/react-native';
import { buildJanuaryPlan, buildPlan } from '../../../test/support/fixtures/plans';
import { openPlanDetail } from '../../../test/support/screens/planDetail';
import { fillField, pressButton, renderApp, runAndFlush } from '../../../test/support/screens/renderApp';
import { listStoredPlans, storePlans } from '../../../test/support/services/plans';
import { getRecording } from '../../../test/support/services/recording';

const openPlan = async (plan = buildPlan()) => openPlanDetail(await storePlans(plan));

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
  await openPlan(buildJanuaryPlan(10, { destination: 'Helvellyn' }));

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

test('a cancelled plan is removed from the Dashboard', async () => {
  await openPlan();

  await pressButton('Cancel plan');
  await pressButton('Cancel plan');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('a cancelled plan can be rescheduled', async () => {
  const { platform } = await renderApp(await storePlans(buildPlan({ outcome: 'cancelled' })));
  await pressButton(/^Past and cancelled/);
  await pressButton(/^Helvellyn/);

  await pressButton('Reschedule');
  await pressButton('Save plan');

  expect(await listStoredPlans(platform)).toEqual([buildPlan()]);
});

test('allowing exact alarms clears the notice', async () => {
  const { platform } = await openPlan();
  platform.notifications.areExactAlarmsAllowed = false;
  await runAndFlush(() => platform.lifecycle.setState('active'));

  await pressButton('Allow');

  expect(platform.notifications.areExactAlarmsAllowed).toBe(true);
  expect(screen.queryByText(/an hour late/)).toBeNull();
});
