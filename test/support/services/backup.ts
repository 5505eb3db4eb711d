import { millisecondsInDay } from 'date-fns/constants';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createServices, type Services } from '../../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { buildPickedFile } from '../../fakes/fakeFiles';
import { buildPlan } from '../fixtures/plans';
import { buildRoute, parsePoints } from '../fixtures/routes';
import { simulateLevelWalk } from '../simulator/uniformWalks';
import { TEST_START_MS } from '../testTime';
import { storePhotos } from './photos';
import { storeWalk } from './walks';

type Entry = [name: string, content: Uint8Array];

/** Stores two walks, the older with a note and two photos, a plan with a route, and the dark theme. */
export async function storeSampleData() {
  const platform = createFakePlatform();
  const simulatePastWalk = (ageDays: number) =>
    simulateLevelWalk(100, { timestampMs: TEST_START_MS - ageDays * millisecondsInDay });
  const walk = await storeWalk(platform, {
    title: 'Catbells',
    fixes: simulatePastWalk(2),
    marks: [{ type: 'note', text: 'Càrn Mòr 🏔' }],
  });
  await storePhotos(platform, walk.id, 2);
  await storeWalk(platform, { title: 'Tryfan', fixes: simulatePastWalk(1) });

  const { plans, routes, settings } = createServices(platform);
  await plans.addPlan(buildPlan({ id: 'plan-1' }));
  await routes.saveRoute('plan-1', buildRoute(parsePoints('0,0,150 0,4500')));
  await settings.updateSettings({ theme: 'dark' });
  return { platform, walk };
}

/** Returns a copy of every record and photo file, for comparison. */
export function copyContents({ storage, photoFiles }: FakePlatform) {
  const records = [...storage.items].map(([key, text]) => [key, JSON.parse(text)]);
  return { records: Object.fromEntries(records), files: Object.fromEntries(photoFiles.items) };
}

/** Runs the fake timers through which `operation` yields, and resolves to its last step. */
async function completeOperation({ backup }: Services, operation: Promise<void>) {
  await jest.runAllTimersAsync();
  await operation;
  return backup.store.getState().step;
}

export function runBackup(services: Services) {
  return completeOperation(services, services.backup.createBackup());
}

export function runRestore(platform: FakePlatform, bytes: Uint8Array, services = createServices(platform)) {
  platform.files.pickedFile = buildPickedFile('backup.zip', bytes);
  return completeOperation(services, services.backup.restoreBackup());
}

/** Makes and shares a backup of `platform`. */
export async function exportBackup(platform: FakePlatform) {
  const services = createServices(platform);
  await services.settings.loadSettings();
  const step = await runBackup(services);
  if (step?.status !== 'written') throw new Error(`step.status must be "written"; received ${step?.status}`);
  await step.file.share();
  return { ...step, ...platform.files.sharedExports.at(-1)! };
}

/** Unpacks `bytes`, applies `edit` and packs the result with valid checksums. */
export function repackZip(bytes: Uint8Array, edit: (entries: Entry[]) => Entry[]) {
  return zipSync(Object.fromEntries(edit(Object.entries(unzipSync(bytes)))));
}

/** Replaces the first match of `pattern` in each entry. */
export function replaceZipText(bytes: Uint8Array, pattern: string | RegExp, replacement: string) {
  return repackZip(bytes, (entries) =>
    entries.map(([name, content]) => [name, strToU8(strFromU8(content).replace(pattern, replacement))]),
  );
}
