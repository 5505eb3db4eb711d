import { expect } from '@playwright/test';
import { test } from './support/appDriver';

test('a sheet fits the phone frame in a desktop window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await app.pressButton('Plan a walk');

  await app.pressButton(/^Start:/);

  await expect(app.getByText('Done')).toBeInViewport({ ratio: 1 });
});

test('a link names the page that a phone would open', async ({ app }) => {
  await app.pressButton('Settings');
  await app.pressButton('Subscribe');

  await app.pressButton('Terms');

  await app.waitForText('On a phone, this opens https://fellmark.example/terms');
});
