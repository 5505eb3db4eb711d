import { expect } from '@playwright/test';
import { test } from './support/appDriver';
import { finishWalk, startWalk, walkForTwoHours } from './support/walkSteps';

/** The sample horseshoe is about 16.5 km long. */
const SAMPLE_WALK_NAME = /^Morning walk, Saturday 9 January, 1[67]\.\d km/;

test('records a walk from Start to History, and finds it again after a reload', async ({ app }) => {
  await startWalk(app);
  await app.runDevAction('Replay sample walk', 'At once');
  await app.pressButton('Gate');
  await finishWalk(app);
  await app.pressButton('Back');
  await app.pressButton('History');
  await expect(app.page.getByRole('button', { name: SAMPLE_WALK_NAME })).toBeVisible();

  await app.reload();
  await app.pressButton('History');
  await app.pressButton(SAMPLE_WALK_NAME);

  await expect(app.getByLabel(/^Gate, /)).toBeVisible();
});

test('recovers a walk in progress after a reload', async ({ app }) => {
  await walkForTwoHours(app);
  await app.pressButton('Summit');
  await app.waitForText('Summit marked');

  await app.reload();
  await app.pressButton('Back to walk');

  await expect(app.getByLabel(/^Distance: [56]\.\d km$/)).toBeVisible();
  await expect(app.getByLabel('Summit pin')).toBeVisible();
});
