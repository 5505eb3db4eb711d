import { screen } from '@testing-library/react-native';
import { buildJanuaryPlan, buildPlan } from '../../../../test/support/fixtures/plans';
import { fillField, pressButton, renderApp } from '../../../../test/support/screens/renderApp';
import { finishWalk, renderTracking } from '../../../../test/support/screens/tracking';
import { deliverSummitFix, openWhereAmI } from '../../../../test/support/screens/whereAmI';
import { storePin } from '../../../../test/support/services/pin';
import { buildDateTrigger, listScheduledTriggers, storePlans } from '../../../../test/support/services/plans';
import { simulateLevelWalk } from '../../../../test/support/simulator/uniformWalks';

const openPanel = async (plan = buildPlan()) => openWhereAmI(await storePlans(plan));

async function finishPlannedWalk() {
  const app = await renderTracking(await storePlans(buildPlan()));
  await app.receiveFixes(simulateLevelWalk(100));
  await finishWalk();
  return app;
}

test.each(['You told Sam', 'Helvellyn', 'Due back 17:00 · in 8 h 00 min', /Fellmark alerts nobody/])(
  'shows %s',
  async (text) => {
    await openPanel();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('Call opens the dialer with a dialable number', async () => {
  const { platform } = await openPanel(buildPlan({ contactPhone: '+44 (0)7700 900123' }));

  await pressButton('Call Sam');

  expect(platform.links.openedUrls).toEqual(['tel:+447700900123']);
});

test('a plan with no contact offers to add one', async () => {
  await openPanel(buildPlan({ contactName: '', contactPhone: '' }));

  await pressButton('Add a contact');

  expect(screen.getByLabelText('Their phone')).toBeOnTheScreen();
});

test('shows nothing of the plan while locked', async () => {
  await renderApp(await storePin(await storePlans(buildPlan())));

  await pressButton(/^Emergency/);

  expect(screen.getByText('In an emergency')).toBeOnTheScreen();
  expect(screen.queryByText(/Sam|Helvellyn|plan/, { includeHiddenElements: true })).toBeNull();
});

test('today’s plan can be added mid-walk', async () => {
  await renderTracking();
  await pressButton(/^SOS/);

  await pressButton(/^Add today’s plan/);
  await fillField('Where', 'Catbells');
  await pressButton('Save plan');

  expect(screen.getByText('Due back 15:00 · in 6 h 00 min')).toBeOnTheScreen();
});

describe('a plan left open yesterday', () => {
  test('is titled with its start date', async () => {
    await openPanel(buildJanuaryPlan(8));

    expect(screen.getByRole('heading', { name: 'Plan from Fri 8 Jan' })).toBeOnTheScreen();
  });

  test('does not hide "Add today’s plan"', async () => {
    await openPanel(buildJanuaryPlan(8));

    expect(screen.getByText('Add today’s plan')).toBeOnTheScreen();
  });
});

test('blocked notifications lead to the system settings', async () => {
  const platform = await storePlans(buildPlan());
  platform.push.permission = 'denied';
  await openWhereAmI(platform);

  await pressButton('Allow');

  expect(platform.links.appSettingsOpenCount).toBe(1);
});

describe('running late', () => {
  test('drafts the position and the new time', async () => {
    const { platform } = await openPanel();
    await deliverSummitFix(platform);

    await pressButton('Running late');
    await pressButton('Save and text Sam');

    expect(platform.sms.drafts[0]?.message).toMatch(/Now due back 18:00.*NY 215 072.*by 19:00/s);
  });

  test('moves the reminder', async () => {
    const { platform } = await openPanel();

    await pressButton('Running late');
    await pressButton('30 minutes later');
    await pressButton('Save and text Sam');

    expect(listScheduledTriggers(platform)).toEqual([buildDateTrigger('18:30')]);
  });

  test('drafts the text even when storage is full', async () => {
    const { platform } = await openPanel();
    platform.storage.failures.isWriteFailing = true;

    await pressButton('Running late');
    await pressButton('Save and text Sam');

    expect(screen.getByText(/reminder hasn’t moved/)).toBeOnTheScreen();
    expect(platform.sms.drafts).toHaveLength(1);
  });
});

describe('safely down', () => {
  test('is offered on Finish, and drafts the text', async () => {
    const { platform } = await finishPlannedWalk();

    await pressButton('I’m down, text Sam');

    expect(platform.sms.drafts[0]?.message).toContain('safely down from Helvellyn');
  });

  test('until it is confirmed, the panel stays after Finish', async () => {
    await finishPlannedWalk();

    await pressButton('Back');
    await pressButton('Where am I');

    expect(screen.getByText('You told Sam')).toBeOnTheScreen();
  });

  test('closes the panel', async () => {
    await openPanel();

    await pressButton('Safely down');
    await pressButton('I’m down, no text needed');

    expect(screen.getByText('Add today’s plan')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openPanel();
    await pressButton('Safely down');
    await pressButton('I’m down, no text needed');

    await pressButton('Undo');

    expect(screen.getByText('You told Sam')).toBeOnTheScreen();
  });
});
