import { expect } from '@playwright/test';
import { type AppDriver, test } from './support/appDriver';
import { downloadBackup, loadSampleData, openBackupScreen, restoreBackup } from './support/backupSteps';

async function reinstallApp(app: AppDriver): Promise<void> {
  await app.page.evaluate(async () => {
    localStorage.clear();
    await caches.delete('photos');
  });
  await app.reload();
  await app.waitForText('No walks yet — start one or plan one.');
}

test('a backup restores walks, notes, photos and plans on a fresh install', async ({ app }) => {
  await loadSampleData(app);
  const backup = await downloadBackup(app);
  await reinstallApp(app);

  await openBackupScreen(app);
  await restoreBackup(app, backup);

  await expect(app.getByLabel('Plans: 3')).toBeVisible();
  await app.pressButton('See your walks');
  await app.pressButton(/^Fairfield Horseshoe/);
  await app.waitForText('The whole length of Windermere');
  await app.pressButton('Photo 4 of 4');
  await expect(app.page.getByRole('img', { name: 'Photo 4', exact: true })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
