import { expect } from '@playwright/test';
import { test } from './support/appDriver';

test('the preview’s torch flashes until Stop is pressed', async ({ app }) => {
  await app.pressButton('Where am I');
  await app.pressButton('Distress signal');

  await app.page.waitForFunction(() => fellmarkDev.platform.torch.flashes.length >= 2);
  await app.pressButton('Stop');

  await expect(app.page.getByRole('heading', { name: 'Where am I' })).toBeVisible();
  expect(await app.page.evaluate(() => fellmarkDev.platform.torch.isLit)).toBe(false);
});
