import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { copyContents, exportBackup, runRestore, storeLogbook } from '../../../test/support/backup';
import { simulateLevelWalk, storeWalk } from '../../../test/support/walks';
import { createServices } from '../createServices';

const NO_ITEMS = { walkCount: 0, photoCount: 0, planCount: 0 };
const ALL_ITEMS = { walkCount: 2, photoCount: 2, planCount: 1 };

async function backUpLogbook() {
  const { platform: source, walk } = await storeLogbook();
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
  services.walks.store.subscribe(({ walks }) => walks.length === 1 && services.backup.cancelOperation());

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
