import type { BackupStep } from '../../../src/store/backupStore';
import type { AppDriver } from '../support/appDriver';
import {
  downloadBackup,
  loadSampleData,
  makeBackup,
  openBackupScreen,
  restoreBackup,
} from '../support/backupSteps';
import type { Scenes } from '../support/scenes';

const FILE_NAME = 'Fellmark 2027-01-09.zip';
const NO_ITEMS = { walkCount: 0, photoCount: 0, planCount: 0 };

/** Sets `step` in the store, for a state that is transient or needs a large logbook. */
async function showStep(app: AppDriver, step: BackupStep, expectedText: string) {
  await openBackupScreen(app);
  await app.page.evaluate((state) => fellmarkDev.services.backup.store.setState(state), { step });
  await app.waitForText(expectedText);
}

/** Downloads a backup of the sample logbook, then deletes the walks that it holds. */
async function backUpAndClearHistory(app: AppDriver): Promise<Buffer> {
  await loadSampleData(app);
  const buffer = await downloadBackup(app);
  await app.runDevAction('Sample history', 'Clear');
  return buffer;
}

export const scenes: Scenes = {
  'backup-start': openBackupScreen,
  'backup-while-recording': async (app) => {
    await app.page.evaluate(() => fellmarkDev.services.recording.startWalk());
    await openBackupScreen(app);
  },
  'backup-writing': (app) =>
    showStep(app, { status: 'running', phase: 'writing', fileName: FILE_NAME, fraction: 0.62 }, '62%'),
  'backup-written': async (app) => {
    await loadSampleData(app);
    await makeBackup(app);
  },
  'backup-with-omissions': async (app) => {
    await loadSampleData(app);
    await app.runDevAction('Photos on the last walk', 'Remove files');
    await makeBackup(app);
  },
  'restore-complete': async (app) => {
    await restoreBackup(app, await backUpAndClearHistory(app));
    await app.waitForText('Backup restored');
  },
  'restore-disk-full': async (app) => {
    const buffer = await backUpAndClearHistory(app);
    await app.runDevAction('Storage', 'Full');
    await restoreBackup(app, buffer);
    await app.waitForText('Couldn’t finish restoring');
  },
  'restore-without-reminders': async (app) => {
    await app.runDevAction('Sample plans', 'Today');
    await app.runDevAction('Reminders', 'Not asked');
    const report = {
      added: { walkCount: 48, photoCount: 112, planCount: 1 },
      existing: NO_ITEMS,
      blocked: NO_ITEMS,
      areSettingsRestored: true,
    };
    await showStep(app, { status: 'restored', outcome: 'complete', report }, 'Allow');
  },
  'restore-cancelled': (app) => {
    const report = {
      added: { walkCount: 1204, photoCount: 12_480, planCount: 36 },
      existing: NO_ITEMS,
      blocked: { walkCount: 1, photoCount: 3, planCount: 0 },
      areSettingsRestored: true,
    };
    return showStep(app, { status: 'restored', outcome: 'cancelled', report }, 'Restore stopped');
  },
  'restore-not-backup': async (app) => {
    await openBackupScreen(app);
    await restoreBackup(app, Buffer.from('<gpx/>'));
    await app.waitForText('This isn’t a Fellmark backup');
  },
};
