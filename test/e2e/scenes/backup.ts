import { strToU8, zipSync } from 'fflate';
import type { BackupPhase, BackupStep } from '../../../src/store/backupStore';
import type { AppDriver } from '../support/appDriver';
import {
  downloadBackup,
  loadSampleLogbook,
  makeBackup,
  openBackupScreen,
  restoreBackup,
} from '../support/backupSteps';
import type { Scenes } from '../support/scenes';

const FILE_NAME = 'Fellmark 2027-01-09.zip';
const NO_ITEMS = { walkCount: 0, photoCount: 0, planCount: 0 };
const NEWER_BACKUP = Buffer.from(zipSync({ 'fellmark-backup.json': strToU8('{"version":2}') }));

/** Sets a step that would pass too quickly, or need too large a logbook, to reach through the screens. */
async function showStep(app: AppDriver, step: BackupStep, expectedText: string) {
  await openBackupScreen(app);
  await app.page.evaluate((state) => fellmarkDev.services.backup.store.setState(state), { step });
  await app.waitForText(expectedText);
}

const showProgress = (app: AppDriver, phase: BackupPhase) =>
  showStep(app, { status: 'running', phase, fileName: FILE_NAME, fraction: 0.62 }, '62%');

async function restoreAndWaitForText(app: AppDriver, buffer: Buffer, expectedText: string) {
  await openBackupScreen(app);
  await restoreBackup(app, buffer);
  await app.waitForText(expectedText);
}

async function downloadSampleBackup(app: AppDriver): Promise<Buffer> {
  await loadSampleLogbook(app);
  return downloadBackup(app);
}

export const scenes: Scenes = {
  'backup-start': openBackupScreen,
  'backup-while-recording': async (app) => {
    await app.page.evaluate(() => fellmarkDev.services.recording.startWalk());
    await openBackupScreen(app);
  },
  'backup-writing': (app) => showProgress(app, 'writing'),
  'backup-written': async (app) => {
    await loadSampleLogbook(app);
    await makeBackup(app);
  },
  'backup-with-omissions': async (app) => {
    await loadSampleLogbook(app);
    await app.runDevAction('Photos on the last walk', 'Remove files');
    await makeBackup(app);
  },
  'backup-failed': async (app) => {
    await openBackupScreen(app);
    await app.runDevAction('Storage', 'Unreadable');
    await app.pressButton('Make a backup');
    await app.waitForText('Couldn’t make a backup');
  },
  'restore-checking': (app) => showProgress(app, 'checking'),
  'restore-merging': (app) => showProgress(app, 'restoring'),
  'restore-complete': async (app) => {
    const buffer = await downloadSampleBackup(app);
    await app.runDevAction('Sample history', 'Clear');
    await restoreBackup(app, buffer);
    await app.waitForText('Backup restored');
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
  'restore-nothing-new': async (app) => {
    await restoreBackup(app, await downloadSampleBackup(app));
    await app.waitForText('Nothing new to add');
  },
  'restore-disk-full': async (app) => {
    const buffer = await downloadSampleBackup(app);
    await app.runDevAction('Sample history', 'Clear');
    await app.runDevAction('Storage', 'Full');
    await restoreBackup(app, buffer);
    await app.waitForText('Couldn’t finish restoring');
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
  'restore-not-backup': (app) =>
    restoreAndWaitForText(app, Buffer.from('<gpx/>'), 'This isn’t a Fellmark backup'),
  'restore-truncated': (app) =>
    restoreAndWaitForText(app, NEWER_BACKUP.subarray(0, 60), 'This backup is incomplete'),
  'restore-damaged': (app) =>
    restoreAndWaitForText(app, Buffer.from(NEWER_BACKUP).fill(0, 52, 56), 'This backup is damaged'),
  'restore-newer': (app) => restoreAndWaitForText(app, NEWER_BACKUP, 'Update Fellmark first'),
  'restore-too-large': (app) =>
    showStep(app, { status: 'rejected', problem: 'tooLarge' }, 'Part of this file is too large'),
  'restore-unreadable': (app) =>
    showStep(app, { status: 'rejected', problem: 'unreadable' }, 'Couldn’t open this file'),
};
