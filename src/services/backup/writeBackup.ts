import { strToU8 } from 'fflate';
import { type BackupReport, createItemCounts } from '../../domain/backup/backupReport';
import { MAX_PART_SIZE_BYTES } from '../../domain/backup/zipFormat';
import type { ZipWriter } from '../../domain/backup/zipWriter';
import type { Photo } from '../../domain/photos/photo';
import { displaySettingsSchema } from '../../domain/settings/settings';
import {
  BACKUP_VERSION,
  getPhotoEntryName,
  getPlanEntryName,
  getWalkEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type PlanEntry,
  type WalkEntry,
} from '../../storage/backupFormat';
import { createPhotoStorage } from '../../storage/photoStorage';
import { createPlanStorage } from '../../storage/planStorage';
import type { RecordStorage } from '../../storage/recordStorage';
import { createWalkContentStorage, encodePoint } from '../../storage/walkContentStorage';
import { createWalkSummaryStorage, encodeSummary } from '../../storage/walkSummaryStorage';
import { runTaskAsync, type TaskOptions } from '../async/runTaskAsync';
import type { BaseDependencies } from '../baseDependencies';
import type { SettingsService } from '../settingsService';
import { forEachWithProgress } from './forEachWithProgress';

type Dependencies = BaseDependencies & { settings: SettingsService };
type Context = Dependencies & { zip: ZipWriter; report: BackupReport };

/** Returns `records` with its keys listed once. Storage can only list all keys, which is too slow for each walk. */
async function cacheKeys(records: RecordStorage): Promise<RecordStorage> {
  const keys = await records.listKeys('');
  return { ...records, listKeys: async (prefix) => keys.filter((key) => key.startsWith(prefix)) };
}

function addJsonEntry(zip: ZipWriter, name: string, value: Manifest | WalkEntry | PlanEntry): void {
  zip.addCompressedEntry(name, strToU8(JSON.stringify(value)));
}

/** Resolves to null for a walk that has been deleted, before or during the read. */
async function readWalk(records: RecordStorage, walkId: string) {
  const summaries = createWalkSummaryStorage(records);
  const walk = await summaries.readSummary(walkId);
  if (!walk) return null;
  const content = await createWalkContentStorage(records).readContent(walkId, walk.pointCount);
  const { photos, invalidCount } = await createPhotoStorage(records).readPhotos(walkId);
  const isDeleted = (await summaries.readSummary(walkId)) === null;
  return isDeleted ? null : { walk, ...content, photos, invalidPhotoCount: invalidCount };
}

/** Resolves to the photos whose files were added. */
async function addPhotoFiles(
  { platform, zip }: Context,
  photos: Photo[],
  options: TaskOptions,
): Promise<Photo[]> {
  const addedPhotos: Photo[] = [];
  await forEachWithProgress(photos, options, async (photo, photoOptions) => {
    // addWalks reports each skipped photo as unreadable.
    const bytes = await platform.photoFiles.readFile(photo.uri).catch(() => null);
    if (!bytes || bytes.length > MAX_PART_SIZE_BYTES) return;
    await runTaskAsync(zip.addStoredEntry(getPhotoEntryName(photo), bytes), photoOptions);
    addedPhotos.push(photo);
  });
  return addedPhotos;
}

/** Resolves to the IDs of the walks that were added. */
async function addWalks(context: Context, options: TaskOptions): Promise<string[]> {
  const { records, zip, report } = context;
  const storedIds = await createWalkSummaryStorage(records).listWalkIds();
  const addedIds: string[] = [];

  await forEachWithProgress(storedIds, options, async (walkId, walkOptions) => {
    const storedWalk = await readWalk(records, walkId).catch(() => {
      report.unreadable.walkCount += 1;
      return null;
    });
    if (!storedWalk) return;
    const photos = await addPhotoFiles(context, storedWalk.photos, walkOptions);
    addJsonEntry(zip, getWalkEntryName(walkId), {
      summary: encodeSummary(storedWalk.walk),
      points: storedWalk.points.map(encodePoint),
      marks: storedWalk.marks,
      photos,
    });
    addedIds.push(walkId);
    report.included.photoCount += photos.length;
    report.unreadable.photoCount += storedWalk.invalidPhotoCount + storedWalk.photos.length - photos.length;
    if (storedWalk.isDamaged) report.incompleteTitles.push(storedWalk.walk.title);
  });

  report.included.walkCount = addedIds.length;
  return addedIds;
}

/** Resolves to the IDs of the plans that were added. */
async function addPlans({ records, zip, report }: Context): Promise<string[]> {
  const storage = createPlanStorage(records);
  const plans = await storage.readPlans();
  for (const plan of plans) {
    const route = await storage.readRoute(plan.id).catch(() => {
      report.incompleteTitles.push(plan.destination);
      return null;
    });
    addJsonEntry(zip, getPlanEntryName(plan.id), { plan, route });
  }

  report.included.planCount = plans.length;
  report.unreadable.planCount = (await storage.listPlanIds()).length - plans.length;
  return plans.map(({ id }) => id);
}

/** Adds the finished walks, photos, plans and display settings to `zip`, holding one walk and photo at a time. */
export async function writeBackup(
  dependencies: Dependencies,
  zip: ZipWriter,
  options: TaskOptions,
): Promise<BackupReport> {
  const report = { included: createItemCounts(), unreadable: createItemCounts(), incompleteTitles: [] };
  const context = { ...dependencies, records: await cacheKeys(dependencies.records), zip, report };

  const walkIds = await addWalks(context, options);
  const planIds = await addPlans(context);
  const settings = displaySettingsSchema.parse(dependencies.settings.store.getState().settings);
  addJsonEntry(zip, MANIFEST_ENTRY_NAME, { version: BACKUP_VERSION, settings, walkIds, planIds });
  return report;
}
