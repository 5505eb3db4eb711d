import { strFromU8, unzipSync } from 'fflate';
import { exportBackup, runBackup, storeSampleData } from '../../../test/support/services/backup';
import { storePin } from '../../../test/support/services/pin';
import { grantSubscription } from '../../../test/support/services/subscription';
import { createServices } from '../createServices';

test('shares one dated zip file of the reported size', async () => {
  const { platform } = await storeSampleData();

  const { name, mimeType, bytes, sizeBytes } = await exportBackup(platform);

  expect([name, mimeType, bytes.length]).toEqual(['Fellmark 2027-01-09.zip', 'application/zip', sizeBytes]);
});

test('counts what it includes', async () => {
  const { platform } = await storeSampleData();

  expect((await exportBackup(platform)).report).toEqual({
    included: { walkCount: 2, photoCount: 2, planCount: 1 },
    unreadable: { walkCount: 0, photoCount: 0, planCount: 0 },
    incompleteTitles: [],
  });
});

test('a PIN, a subscription and an install ID do not change the content', async () => {
  const { platform } = await storeSampleData();
  const expectedEntries = unzipSync((await exportBackup(platform)).bytes);
  await grantSubscription(platform);
  await storePin(platform);
  jest.clearAllTimers();
  platform.storage.items.set('installId', '{"version":1,"data":"install-1"}');

  const { bytes } = await exportBackup(platform);

  expect(unzipSync(bytes)).toEqual(expectedEntries);
});

test('includes only the display settings', async () => {
  const { platform } = await storeSampleData();

  const manifest = unzipSync((await exportBackup(platform)).bytes)['fellmark-backup.json']!;

  expect(JSON.parse(strFromU8(manifest)).settings).toEqual({
    distanceUnit: 'km',
    heightUnit: 'm',
    theme: 'dark',
  });
});

test('lists the storage keys once', async () => {
  const { platform } = await storeSampleData();
  const getAllKeys = jest.spyOn(platform.storage, 'getAllKeys');

  await exportBackup(platform);

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test.each([
  ['walkSummary/<walkId>', { included: { walkCount: 1 }, unreadable: { walkCount: 1 } }],
  ['walk/<walkId>/points/0', { included: { walkCount: 2 }, incompleteTitles: ['Catbells'] }],
  ['walk/<walkId>/photos/photo-3', { included: { photoCount: 2 }, unreadable: { photoCount: 1 } }],
  ['plan/plan-1', { included: { planCount: 0 }, unreadable: { planCount: 1 } }],
  ['planContent/plan-1/route', { included: { planCount: 1 }, incompleteTitles: ['Helvellyn'] }],
])('reports a damaged record at %s', async (keyPattern, expectedReport) => {
  const { platform, walk } = await storeSampleData();
  platform.storage.items.set(keyPattern.replace('<walkId>', walk.id), '{');

  expect((await exportBackup(platform)).report).toMatchObject(expectedReport);
});

test('reports a walk whose read fails', async () => {
  const { platform } = await storeSampleData();
  jest.spyOn(platform.storage, 'multiGet').mockRejectedValueOnce(new Error('Row too big'));

  expect((await exportBackup(platform)).report.unreadable.walkCount).toBe(1);
});

test.each([
  ['as it is read', 1],
  ['before it is read', 0],
])('leaves out a walk that is deleted %s, with no warning', async (_description, walkIndex) => {
  const { platform } = await storeSampleData();
  const { walks } = createServices(platform);
  const walk = (await walks.listWalks())[walkIndex]!;
  jest.spyOn(platform.storage, 'multiGet').mockImplementationOnce(async (keys) => {
    await walks.deleteWalk(walk.id);
    return platform.storage.multiGet(keys);
  });

  const { report } = await exportBackup(platform);

  expect(report).toMatchObject({
    included: { walkCount: 1 },
    unreadable: { walkCount: 0 },
    incompleteTitles: [],
  });
});

test('removes the partial file when the disk is full', async () => {
  const { platform } = await storeSampleData();
  platform.files.isDiskFull = true;

  const step = await runBackup(createServices(platform));

  expect([step, platform.files.hasExportFile]).toEqual([{ status: 'writeFailed' }, false]);
});

test('progress never decreases', async () => {
  const services = createServices((await storeSampleData()).platform);
  const fractions: number[] = [];
  services.backup.store.subscribe(({ step }) => {
    if (step?.status === 'running') fractions.push(step.fraction);
  });

  await runBackup(services);

  // The first of the two walks has two photos.
  expect(fractions.filter((fraction, index) => fraction !== fractions[index - 1])).toEqual([0, 0.25, 0.5]);
});
