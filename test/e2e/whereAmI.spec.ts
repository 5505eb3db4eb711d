import { expect } from '@playwright/test';
import { test } from './support/appDriver';

test.use({ viewport: { width: 360, height: 640 } });

test('shows Call 999 and Distress signal with a plan on a 360 × 640 screen without scrolling', async ({
  app,
}) => {
  await app.runDevAction('Sample plans', 'Long names');

  await app.pressButton('Where am I');
  await app.waitForText(/^You told/);

  await expect(app.getByLabel('Call 999')).toBeInViewport({ ratio: 1 });
  await expect(app.getByLabel('Distress signal')).toBeInViewport({ ratio: 1 });
});

test('shows the whole emergency card with a plan on a 390 × 844 screen without scrolling', async ({
  app,
}) => {
  const safeAreaInsetsHeight = 47 + 34;
  await app.page.setViewportSize({ width: 390, height: 844 - safeAreaInsetsHeight });
  await app.runDevAction('Sample plans', 'Today');

  await app.pressButton('Where am I');
  await app.waitForText(/^You told/);

  await expect(app.page.getByLabel('How to register')).toBeInViewport({ ratio: 1 });
});
