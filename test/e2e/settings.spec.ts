import { expect } from '@playwright/test';
import { test } from './support/appDriver';
import { enterPin, setPin } from './support/pinSteps';

const DARK_THEME_TEXT_COLOR = 'rgb(255, 255, 255)';
const DARK_THEME_SELECTED_SEGMENT_COLOR = 'rgb(28, 28, 30)';

test('keeps the PIN, the dark theme and miles across a reload', async ({ app }) => {
  await setPin(app, '0427');
  await app.pressButton('Dark');
  await app.pressButton('miles');

  await app.reload();
  await expect(app.getByText('Enter your PIN')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await enterPin(app, '0427');
  await app.pressButton('Settings');

  await expect(app.getByText('miles')).toHaveCSS('color', DARK_THEME_SELECTED_SEGMENT_COLOR);
});

test('follows the system theme while open', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.getByText('Fellmark')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
