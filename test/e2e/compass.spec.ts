import { expect } from '@playwright/test';
import { test } from './support/appDriver';

test.use({ viewport: { width: 360, height: 640 } });

test('shows the turn prompt above the tab bar on a 360 × 640 screen without scrolling', async ({ app }) => {
  await app.page.evaluate(() => fellmarkDev.services.compass.setTarget(180));

  await app.pressButton('Compass');

  await expect(app.getText(/^Turn left/)).toBeInViewport({ ratio: 1 });
});
