import { screen } from '@testing-library/react-native';
import { buildJanuaryPlan, buildPlan } from '../../../../test/support/fixtures/plans';
import { advanceTime, pressButton, renderApp } from '../../../../test/support/screens/renderApp';
import { renderTracking } from '../../../../test/support/screens/tracking';
import { storePlans } from '../../../../test/support/services/plans';
import { getRecording } from '../../../../test/support/services/recording';

test('lists the open plans in date order', async () => {
  await renderApp(await storePlans(...[20, 2, 9, 15].map((day) => buildJanuaryPlan(day))));

  expect(screen.getAllByText(/^Fell \d/).flatMap((title) => title.children)).toEqual([
    'Fell 9',
    'Fell 15',
    'Fell 20',
  ]);
});

test('marks an overdue plan', async () => {
  await renderApp(await storePlans(buildJanuaryPlan(8)));

  expect(screen.getByText('Overdue · due back 17:00 on Fri 8 Jan')).toBeOnTheScreen();
});

test('updates a plan’s status at midnight', async () => {
  const { platform } = await renderApp(await storePlans(buildJanuaryPlan(10)));

  platform.clock.setNowMs(Date.parse('2027-01-09T23:59:50Z'));
  await advanceTime(15_000);

  expect(screen.getByText('Today · due back 17:00')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const platform = await storePlans(buildPlan());
  const getItem = platform.storage.getItem;
  platform.storage.getItem = (key) =>
    key === 'planIds' ? Promise.reject(new Error('Read failed')) : getItem(key);
  await renderApp(platform);
  platform.storage.getItem = getItem;

  await pressButton('Reload');

  expect(screen.getByText('Helvellyn')).toBeOnTheScreen();
});

describe('Start walk', () => {
  test('links today’s only plan, and names the walk after it', async () => {
    const { services } = await renderTracking(await storePlans(buildPlan(), buildJanuaryPlan(10)));

    expect(getRecording(services).walk).toMatchObject({ planId: 'plan-1', title: 'Helvellyn' });
  });

  test.each([
    ['Fell 9, 09:30–17:00', 'Fell 9'],
    ['A different walk', null],
  ])('with two plans today, choosing %j sets planId to %j', async (choice, expectedPlanId) => {
    const { services } = await renderTracking(await storePlans(buildPlan(), buildJanuaryPlan(9)));

    await pressButton(choice);

    expect(getRecording(services).walk.planId).toBe(expectedPlanId);
  });
});
