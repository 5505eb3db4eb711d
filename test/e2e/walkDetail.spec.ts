import { expect } from '@playwright/test';
import { test } from './support/appDriver';
import { dragOnProfile, openSampleWalk } from './support/walkDetailSteps';

const MAP_CURSOR_LABEL = 'Point chosen on the profile';

test.beforeEach(({ app }) => openSampleWalk(app));

test('a sideways drag on the profile puts a cursor on the map', async ({ app }) => {
  await dragOnProfile(app, 60, 0);

  await expect(app.getByLabel(MAP_CURSOR_LABEL)).toBeVisible();
});

test('a tap on the profile puts a cursor on the map', async ({ app }) => {
  await app.getByLabel(/^Elevation profile/).click();

  await expect(app.getByLabel(MAP_CURSOR_LABEL)).toBeVisible();
});

test('a drag that starts vertically does not move the cursor', async ({ app }) => {
  await dragOnProfile(app, 20, -120);

  await expect(app.getByText('Highest point')).toBeVisible();
});

test('the header gains the title once the page has scrolled', async ({ app, page }) => {
  const headerTitle = page.getByLabel('Back').locator('..').getByText('Fairfield Horseshoe').locator('..');
  await expect(headerTitle).toHaveCSS('opacity', '0');

  await app.scrollToText('Marks and notes');

  await expect(headerTitle).toHaveCSS('opacity', '1');
});
