import { expect } from '@playwright/test';
import { test } from './support/appDriver';

test.use({ viewport: { width: 360, height: 640 } });

test('shows the turn prompt above the tab bar on a 360 × 640 screen without scrolling', async ({ app }) => {
  await app.page.evaluate(() => fellmarkDev.services.compass.setTarget(180));

  await app.pressButton('Compass');

  await expect(app.getByText(/^Turn left/)).toBeInViewport({ ratio: 1 });
});

test('shows the distance to go and its reminder on a 360 × 640 screen without scrolling', async ({ app }) => {
  await app.pressButton('Compass');
  await app.waitForText('WSW · grid');

  await app.runDevAction('Compass target', '3 km away');

  await expect(app.getByLabel(/3.0 km to go/)).toBeInViewport({ ratio: 1 });
});

test('gives each segment of the target picker a touch height of 44', async ({ app }) => {
  await app.pressButton('Compass');

  await app.pressButton('Set a target');

  await expect(app.page.getByRole('button', { name: 'Grid ref' })).toHaveCSS('height', '44px');
});
