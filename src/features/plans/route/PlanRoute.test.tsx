import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../../../test/support/fixtures/plans';
import { SUMMIT_AND_BACK } from '../../../../test/support/fixtures/routes';
import { openPlanDetail } from '../../../../test/support/screens/planDetail';
import { pressButton, renderApp } from '../../../../test/support/screens/renderApp';
import { buildDateTrigger, listScheduledTriggers } from '../../../../test/support/services/plans';
import { storePlanWithRoute } from '../../../../test/support/services/routes';
import { grantSubscription } from '../../../../test/support/services/subscription';
import { storeWalk } from '../../../../test/support/services/walks';
import { buildLeg, simulateFixes } from '../../../../test/support/simulator/uniformWalks';

async function openPlanWithUnreadableRoute() {
  const { platform } = await renderApp(await storePlanWithRoute());
  platform.storage.failures.isReadFailing = true;
  await pressButton(/^Helvellyn/);
  return platform;
}

test('a free walker sees the distance, the ascent and a suggestion', async () => {
  await openPlanDetail(await storePlanWithRoute());

  expect(screen.getByLabelText('Distance: 10.0 km')).toBeVisible();
  expect(screen.getByLabelText('Ascent: 600 m')).toBeVisible();
  expect(screen.getByLabelText('Suggested due back: 13:30')).toBeVisible();
});

test('a free walker sees the upgrade card instead of the profile, the bands and Naismith’s time', async () => {
  await openPlanDetail(await storePlanWithRoute());

  expect(screen.getByText('See where the climbing is')).toBeVisible();
  expect(screen.queryByText(/^(Elevation|Gradient|3 h 00 min)$/)).toBeNull();
});

test('a subscriber sees the profile, the bands and Naismith’s time', async () => {
  const platform = await storePlanWithRoute();
  await grantSubscription(platform);

  await openPlanDetail(platform);

  expect(screen.getByText('700 m at 5.0 km')).toBeVisible();
  expect(screen.getByLabelText('Climbing, 5.0 km, 2 h 00')).toBeVisible();
  expect(screen.getByText('3 h 00 min')).toBeVisible();
});

test('after three walks the suggestion uses the walker’s own pace', async () => {
  const platform = await storePlanWithRoute();
  // 80 min for each hour of Naismith's, with no stops, makes the route's 3 h into 4 h.
  const fixes = simulateFixes([buildLeg(5000, 0, 5000 / 4800)], { intervalS: 10 });
  for (const title of ['First', 'Second', 'Third']) await storeWalk(platform, { title, fixes });

  await openPlanDetail(platform);

  expect(screen.getByText('About 4 h 00 min, plus 30 min to spare')).toBeVisible();
  expect(screen.getByText('At your own pace, with your usual stops, from 3 recent walks.')).toBeVisible();
});

test('using the suggestion moves the reminder', async () => {
  const platform = await storePlanWithRoute();
  await openPlanDetail(platform);

  await pressButton(/^Use it/);

  expect(listScheduledTriggers(platform)).toEqual([buildDateTrigger('13:30')]);
});

test('warns when due back is before the estimated finish', async () => {
  const plan = buildPlan({ dueBackAtMs: Date.parse('2027-01-09T12:00Z') });

  await openPlanDetail(await storePlanWithRoute(SUMMIT_AND_BACK, plan));

  expect(screen.getByText('You’re due back before you’re likely to finish.')).toBeVisible();
});

test('reports a route that cannot be read', async () => {
  await openPlanWithUnreadableRoute();

  expect(screen.getByText('This plan’s route couldn’t be loaded.')).toBeVisible();
});

test('a retry loads a route after a failed read', async () => {
  const platform = await openPlanWithUnreadableRoute();
  platform.storage.failures.isReadFailing = false;

  await pressButton('Try again');

  expect(screen.getByLabelText('Distance: 10.0 km')).toBeVisible();
});
