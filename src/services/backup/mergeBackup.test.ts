import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { buildPickedFile } from '../../../test/fakes/fakeFiles';
import {
  copyContents,
  exportBackup,
  runRestore,
  storeSampleData,
} from '../../../test/support/services/backup';
import { launchServices } from '../../../test/support/services/lifecycle';
import { deliverFixes } from '../../../test/support/services/recording';
import { storeWalk } from '../../../test/support/services/walks';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';
import { createServices } from '../createServices';

const NO_ITEMS = { walkCount: 0, photoCount: 0, planCount: 0 };
const ALL_ITEMS = { walkCount: 2, photoCount: 2, planCount: 1 };

async function backUpLogbook() {
  const { platform: source, walk } = await storeSampleData();
  return { source, walk, bytes: (await exportBackup(source)).bytes, target: createFakePlatform() };
}

test('a fresh install gets the same records and files', async () => {
  const { source, target, bytes } = await backUpLogbook();

  await runRestore(target, bytes);

  expect(copyContents(target)).toEqual(copyContents(source));
});

test('a repeat reports everything as existing', async () => {
  const { target, bytes } = await backUpLogbook();
  await runRestore(target, bytes);

  const step = await runRestore(target, bytes);

  expect(step).toMatchObject({ outcome: 'complete', report: { added: NO_ITEMS, existing: ALL_ITEMS } });
});

test('does not report settings that equal the defaults as restored', async () => {
  const { bytes } = await exportBackup(createFakePlatform());

  const step = await runRestore(createFakePlatform(), bytes);

  expect(step).toMatchObject({ outcome: 'complete', report: { areSettingsRestored: false } });
});

test('keeps the walks that are only on the phone', async () => {
  const { target, bytes } = await backUpLogbook();
  await storeWalk(target, { title: 'Suilven', fixes: simulateLevelWalk(50) });

  await runRestore(target, bytes);

  const walks = await createServices(target).walks.listWalks();
  expect(walks.map(({ title }) => title)).toEqual(['Suilven', 'Tryfan', 'Catbells']);
});

describe('a walk that the phone has already imported as GPX', () => {
  async function restoreOverImportedWalk() {
    const { source, target, walk, bytes } = await backUpLogbook();
    await createServices(source).gpx.exportWalk(walk);
    target.files.pickedFile = buildPickedFile('Catbells.gpx', source.files.sharedFiles.at(-1)!.text);
    const services = createServices(target);
    await Promise.all([services.gpx.importWalk(), jest.runAllTimersAsync()]);
    const [importedWalk] = await services.walks.listWalks();
    await runRestore(target, bytes, services);
    return { services, walkId: importedWalk!.id };
  }

  test('is not added twice', async () => {
    const { services } = await restoreOverImportedWalk();

    expect((await services.walks.listWalks()).map(({ title }) => title)).toEqual(['Tryfan', 'Catbells']);
  });

  test('gains the photos of the backup', async () => {
    const { services, walkId } = await restoreOverImportedWalk();

    await services.photos.loadPhotos(walkId);

    const expectedPhoto = { walkId, uri: expect.stringContaining(`${walkId}/`) };
    expect(services.photos.store.getState().photosByWalkId[walkId]?.photos).toMatchObject([
      expectedPhoto,
      expectedPhoto,
    ]);
  });
});

test('adds a walk of which the phone has only another device’s recording', async () => {
  const { target, walk, bytes } = await backUpLogbook();
  await storeWalk(target, { fixes: simulateLevelWalk(110, { timestampMs: walk.startedAtMs }) });

  const step = await runRestore(target, bytes);

  expect(step).toMatchObject({ report: { added: ALL_ITEMS } });
});

test('a walk that is recorded across a restore keeps its whole distance', async () => {
  const { target, bytes } = await backUpLogbook();
  const services = await launchServices(target);
  jest.clearAllTimers();
  const fixes = simulateLevelWalk(1000);
  await services.recording.startWalk();
  await deliverFixes(target, fixes.slice(0, 500));

  await runRestore(target, bytes, services);
  await deliverFixes(target, fixes.slice(500));

  const walk = await (await launchServices(target)).recording.finishWalk();
  expect(walk?.stats.distanceM).toBeCloseTo(1000, -1);
});

test('overwrites no walk, plan or setting that has been edited since', async () => {
  const { source, walk, bytes } = await backUpLogbook();
  const { walks, plans, settings } = createServices(source);
  await walks.renameWalk(walk.id, 'Cat Bells in snow');
  await plans.setOutcome('plan-1', 'cancelled');
  await settings.updateSettings({ theme: 'light' });
  const expectedContents = copyContents(source);

  await runRestore(source, bytes);

  expect(copyContents(source)).toEqual(expectedContents);
});

test('replaces the missing photo files of an existing walk', async () => {
  const { source, bytes } = await backUpLogbook();
  const expectedContents = copyContents(source);
  source.photoFiles.items.clear();

  await runRestore(source, bytes);

  expect(copyContents(source)).toEqual(expectedContents);
});

test.each([
  ['walkSummary/<walkId>', { walkCount: 1, photoCount: 2, planCount: 0 }],
  ['plan/plan-1', { walkCount: 0, photoCount: 0, planCount: 1 }],
])('leaves an invalid record at %s, and reports it', async (keyPattern, blocked) => {
  const { source, walk, bytes } = await backUpLogbook();
  source.storage.items.set(keyPattern.replace('<walkId>', walk.id), '{"version":2}');
  const expectedContents = copyContents(source);

  const step = await runRestore(source, bytes);

  expect(step).toMatchObject({ outcome: 'complete', report: { blocked } });
  expect(copyContents(source)).toEqual(expectedContents);
});

test('reports what it added before the disk became full', async () => {
  const { target, bytes } = await backUpLogbook();
  target.photoFiles.failures.isDiskFull = true;

  const step = await runRestore(target, bytes);

  expect(step).toMatchObject({
    outcome: 'failed',
    report: { added: { walkCount: 1, photoCount: 0, planCount: 1 } },
  });
});

test('reports what it added before it was cancelled', async () => {
  const { target, bytes } = await backUpLogbook();
  const services = createServices(target);
  services.walks.store.subscribe(({ walks }) => {
    if (walks.length === 1) services.backup.cancelOperation();
  });

  const step = await runRestore(target, bytes, services);

  expect(step).toMatchObject({ outcome: 'cancelled', report: { added: { walkCount: 1 } } });
});

/** The record writes for the settings, the plan, the first walk, its photos and the second walk. */
const WRITE_COUNT = 1 + 3 + 4 + 2 + 3;

test.each(Array.from({ length: WRITE_COUNT }, (_, index) => index))(
  'a repeat completes a restore whose process died after %d writes',
  async (completedWriteCount) => {
    const { source, target, bytes } = await backUpLogbook();
    let remainingWriteCount = completedWriteCount;
    const setItem = (key: string, value: string) =>
      remainingWriteCount-- > 0 ? target.storage.setItem(key, value) : new Promise<void>(() => undefined);
    void runRestore(target, bytes, createServices({ ...target, storage: { ...target.storage, setItem } }));
    await jest.runAllTimersAsync();
    const services = createServices(target);
    await services.walks.loadLatestWalk();

    await runRestore(target, bytes, services);

    expect(remainingWriteCount).toBe(-1);
    expect(copyContents(target)).toEqual(copyContents(source));
  },
);
