import { expect } from '@playwright/test';
import { type AppDriver, test } from './support/appDriver';
import { finishWalk, walkForTwoHours } from './support/walkSteps';

const listDraftedTexts = (app: AppDriver) =>
  app.page.evaluate(() => fellmarkDev.platform.sms.drafts.map(({ message }) => message));

test('a walk goes from planning to safely down', async ({ app }) => {
  await app.page.evaluate(() => (fellmarkDev.platform.sms.canText = true));

  await app.pressButton('Plan a walk');
  await app.fillField('Where', 'Fairfield');
  await app.pressButton('Add a map pin');
  await app.fillField('Grid reference or degrees', 'ny358117');
  await app.pressButton('Use this pin');
  await app.pressButton(/^Start:/);
  await app.pressButton('Saturday 9 January');
  await app.pressButton('Done');
  await app.pressButton(/^Due back:/);
  await app.getByLabel('Hour').selectOption('16');
  await app.pressButton('Done');
  await expect(app.getByText('Done')).toBeHidden();
  await app.fillField('Who you’ll tell', 'Sam');
  await app.fillField('Their phone', '+44 (0)7700 900123');
  await app.pressButton('Save and text Sam');
  await app.waitForText('Today · due back 16:00');

  await walkForTwoHours(app);
  await app.runDevAction('Reminders', 'Skip to the next');
  await app.pressButton('Open');
  await app.pressButton('Running late');
  await app.pressButton('Save and text Sam');
  await app.waitForText('You’re now due back at 17:00.');

  await app.pressButton('Home');
  await app.pressButton('Back to walk');
  await finishWalk(app);
  await app.pressButton('I’m down, text Sam');

  await expect
    .poll(() => listDraftedTexts(app))
    .toEqual([
      expect.stringContaining('My walk plan: Fairfield (NY 358 117)'),
      expect.stringMatching(/Now due back 17:00\.\nMy position at .*: Grid ref NY \d{3} \d{3}/),
      expect.stringContaining("I'm safely down from Fairfield"),
    ]);
  expect(await app.page.evaluate(() => fellmarkDev.platform.notifications.listScheduledIds())).toEqual([]);
});

test('a tap on the map sets the pin', async ({ app }) => {
  await app.runDevAction('Position', 'Scafell Pike');
  await app.pressButton('Plan a walk');
  await app.pressButton('Add a map pin');

  await app.getByLabel('Map').click({ position: { x: 100, y: 100 } });
  await app.pressButton('Use this pin');

  // North-west of the summit, NY 215 072, by a few kilometres.
  await app.waitForText(/^Pinned at NY (19|20)\d (08|09|10|11)\d$/);
});
