import { screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { buildPickedFile } from '../../../test/fakes/fakeFiles';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../../test/support/screens/renderApp';
import { exportBackup, storeSampleData } from '../../../test/support/services/backup';
import { launchServices } from '../../../test/support/services/lifecycle';

/** The operation yields to a 1 ms timer after each chunk. */
const waitForCompletion = () => advanceTime(100);

async function openBackupScreen(platform: FakePlatform) {
  const app = await renderApp(platform);
  await pressButton('Settings');
  await pressButton(/^Back up and restore/);
  return app;
}

describe('backing up', () => {
  let platform: FakePlatform;
  let walkId: string;

  beforeEach(async () => {
    const logbook = await storeSampleData();
    platform = logbook.platform;
    walkId = logbook.walk.id;
  });

  async function startBackup(): Promise<void> {
    await openBackupScreen(platform);
    await pressButton('Make a backup');
  }

  const makeBackup = () => startBackup().then(waitForCompletion);

  test('shows progress', async () => {
    await startBackup();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('enables keep-awake while the file is written', async () => {
    await startBackup();

    expect(platform.keepAwake.isEnabled).toBe(true);
  });

  test('disables keep-awake once the file is written', async () => {
    await makeBackup();

    expect(platform.keepAwake.isEnabled).toBe(false);
  });

  test('offers the file in the share sheet', async () => {
    await makeBackup();

    await pressButton('Save or send');

    expect(platform.files.sharedExports).toHaveLength(1);
  });

  test('reports a share sheet that fails to open', async () => {
    platform.files.isShareFailing = true;
    await makeBackup();

    await pressButton('Save or send');

    expect(screen.getByText('Couldn’t open the share sheet. Try again.')).toBeOnTheScreen();
  });

  test('lists the unreadable items', async () => {
    platform.photoFiles.items.clear();
    platform.storage.items.set('plan/plan-1', '{');
    platform.storage.items.set(`walk/${walkId}/points/0`, '{');

    await makeBackup();

    expect(
      screen.getByText('It leaves out 2 photos and 1 plan. It has only part of “Catbells”.'),
    ).toBeOnTheScreen();
  });

  test('Cancel closes the sheet and removes the partial file', async () => {
    await startBackup();

    await pressButton('Cancel');
    await waitForCompletion();

    expect(screen.queryByText(/\.zip$/)).toBeNull();
    expect(platform.files.hasExportFile).toBe(false);
  });

  test('can be retried after a full disk', async () => {
    platform.files.isDiskFull = true;
    await makeBackup();
    platform.files.isDiskFull = false;

    await pressButton('Try again');
    await waitForCompletion();

    expect(screen.getByLabelText('Walks: 2')).toBeOnTheScreen();
  });

  test('the next launch removes the exported file', async () => {
    await exportBackup(platform);

    await launchServices(platform);

    expect(platform.files.hasExportFile).toBe(false);
  });

  test('warns that a walk in progress is excluded', async () => {
    const { services } = await openBackupScreen(platform);

    await runAndFlush(() => services.recording.startWalk());

    expect(screen.getByText(/won’t be in a backup until you finish it/)).toBeOnTheScreen();
  });
});

describe('restoring on a fresh install', () => {
  let platform: FakePlatform;

  beforeEach(async () => {
    const { bytes } = await exportBackup((await storeSampleData()).platform);
    platform = createFakePlatform();
    platform.files.pickedFile = buildPickedFile('backup.zip', bytes);
    await openBackupScreen(platform);
  });

  const startRestore = () => pressButton(/^Restore from a backup/);
  const restoreBackup = () => startRestore().then(waitForCompletion);

  test('shows the walks in History without a relaunch', async () => {
    await restoreBackup();

    await pressButton('See your walks');

    expect(screen.getByRole('button', { name: /^Catbells/ })).toBeOnTheScreen();
  });

  test('schedules the reminder of a restored plan once notifications are allowed', async () => {
    await restoreBackup();

    await pressButton('Allow');

    expect([...platform.notifications.scheduled.keys()]).toEqual(['dueBack/plan-1']);
  });

  test('reports that a repeated restore adds nothing', async () => {
    await restoreBackup();
    await pressButton('Close');

    await restoreBackup();

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    expect(screen.getByText(/^You already had 2 walks, 2 photos and 1 plan\./)).toBeOnTheScreen();
  });

  test('Cancel during the check changes nothing', async () => {
    const expectedRecords = new Map(platform.storage.items);
    await startRestore();

    await pressButton('Cancel');
    await waitForCompletion();

    expect(platform.storage.items).toEqual(expectedRecords);
  });

  test('shows no sheet when the picker is cancelled', async () => {
    platform.files.pickedFile = null;

    await restoreBackup();

    expect(screen.queryByRole('button', { name: /^(Cancel|Close)$/ })).toBeNull();
  });

  test('explains a file that cannot be read', async () => {
    platform.files.pickedFile!.readBytes = () => Promise.reject(new Error('The provider is offline'));

    await restoreBackup();

    expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
  });

  test('accepts another file after rejecting one', async () => {
    const backupFile = platform.files.pickedFile;
    platform.files.pickedFile = buildPickedFile('walk.gpx', '<gpx/>');
    await restoreBackup();
    platform.files.pickedFile = backupFile;

    await pressButton('Choose another file');
    await waitForCompletion();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});
