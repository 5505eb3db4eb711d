import type { AppDriver } from './appDriver';
import { chooseFiles, downloadFile } from './fileSteps';

export async function openBackupScreen(app: AppDriver): Promise<void> {
  await app.pressButton('Settings');
  await app.pressButton(/^Back up and restore/);
  await app.waitForText('Your logbook in one file');
}

/** Stores one walk with four photos, and three plans. */
export async function loadSampleData(app: AppDriver): Promise<void> {
  await app.runDevAction('Sample history', 'Load one walk');
  await app.runDevAction('Photos on the last walk', 'Add 4');
  await app.runDevAction('Sample plans', 'Three upcoming');
}

export async function makeBackup(app: AppDriver): Promise<void> {
  await openBackupScreen(app);
  await app.pressButton('Make a backup');
  await app.waitForText('Your backup is ready to save');
}

export async function downloadBackup(app: AppDriver): Promise<Buffer> {
  await makeBackup(app);
  const backup = await downloadFile(app, 'Save or send');
  await app.pressButton('Close');
  return backup;
}

export async function restoreBackup(app: AppDriver, buffer: Buffer): Promise<void> {
  await chooseFiles(app, /^Restore from a backup/, { name: 'Fellmark backup.zip', buffer });
}
