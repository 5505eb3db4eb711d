import { shallow } from 'zustand/vanilla/shallow';
import type { RestoreReport } from '../../domain/backup/backupReport';
import { findDuplicateWalk } from '../../domain/gpx/findDuplicateWalk';
import type { Photo } from '../../domain/photos/photo';
import type { Walk } from '../../domain/walks/walk';
import type { Manifest, PlanEntry, WalkEntry } from '../../storage/backupFormat';
import { createPhotoStorage } from '../../storage/photoStorage';
import { createPlanStorage } from '../../storage/planStorage';
import { InvalidRecordError } from '../../storage/recordStorage';
import { createSettingsStorage } from '../../storage/singleRecordStorage';
import { decodePoint } from '../../storage/walkContentStorage';
import { createWalkSummaryStorage, decodeSummary } from '../../storage/walkSummaryStorage';
import type { TaskOptions } from '../async/runTaskAsync';
import type { BaseDependencies } from '../baseDependencies';
import type { PlanService } from '../plans/planService';
import type { SettingsService } from '../settingsService';
import type { WalkService } from '../walkService';
import { forEachWithProgress } from './forEachWithProgress';
import type { Backup } from './openBackup';

export type BackupDependencies = BaseDependencies & {
  plans: PlanService;
  settings: SettingsService;
  walks: WalkService;
};

type MergeResult = 'added' | 'existing' | 'blocked';

/** Largest distanceM difference between copies of one recording. Two devices' recordings differ by more. */
const COPY_TOLERANCE_M = 1;

/** An invalid record may come from a newer release, so it is not overwritten either. */
function handleInvalidRecord(error: unknown): 'blocked' {
  if (error instanceof InvalidRecordError) return 'blocked';
  throw error;
}

/** Returns the same recording under another ID, as a GPX import leaves it. */
function findWalkCopy(walks: Walk[], walk: Walk): Walk | undefined {
  const hasSameDistance = ({ stats }: Walk) =>
    Math.abs(stats.distanceM - walk.stats.distanceM) <= COPY_TOLERANCE_M;
  return findDuplicateWalk(walks.filter(hasSameDistance), walk);
}

function reassignPhoto(photo: Photo, walkId: string): Photo {
  return { ...photo, walkId, uri: photo.uri.replace(photo.walkId, walkId) };
}

async function mergeWalk({ records, walks }: BackupDependencies, entry: WalkEntry): Promise<MergeResult> {
  if (await createWalkSummaryStorage(records).readSummary(entry.summary.id)) return 'existing';
  await walks.addWalk(decodeSummary(entry.summary), {
    points: entry.points.map(decodePoint),
    marks: entry.marks,
  });
  return 'added';
}

/** Writes whichever of the photo's file and record the walk `walkId` lacks. */
async function mergePhoto(
  { platform, records }: BackupDependencies,
  backup: Backup,
  backupPhoto: Photo,
  walkId: string,
): Promise<MergeResult> {
  const photo = reassignPhoto(backupPhoto, walkId);
  const storage = createPhotoStorage(records);
  const hasFile = (await platform.photoFiles.resolveUri(photo.uri)) !== null;
  const hasRecord = await storage.hasPhoto(photo);
  if (!hasFile) await platform.photoFiles.writeFile(photo.uri, await backup.readPhotoFile(backupPhoto));
  if (!hasRecord) await storage.writePhoto(photo);
  return hasFile && hasRecord ? 'existing' : 'added';
}

async function mergePlan(
  { records, plans }: BackupDependencies,
  { plan, route }: PlanEntry,
): Promise<MergeResult> {
  const storage = createPlanStorage(records);
  if (await storage.readPlan(plan.id)) return 'existing';
  if (route) await storage.writeRoute(plan.id, route);
  await plans.addPlan(plan);
  return 'added';
}

/** Applies `changes` only if the walker has never changed a setting. Resolves to whether any changed. */
async function mergeSettings(
  { records, settings }: BackupDependencies,
  changes: Manifest['settings'],
): Promise<boolean> {
  const currentSettings = settings.store.getState().settings;
  const isUnchanged = shallow(currentSettings, { ...currentSettings, ...changes });
  if (isUnchanged || (await createSettingsStorage(records).hasRecord())) return false;
  await settings.updateSettings(changes);
  return true;
}

/**
 * Adds what the phone lacks of a validated backup, and overwrites nothing, so a repeat continues an
 * interrupted merge. Updates `report` after each item, so that it is also accurate after a rejection.
 */
export async function mergeBackup(
  dependencies: BackupDependencies,
  backup: Backup,
  report: RestoreReport,
  options: TaskOptions,
): Promise<void> {
  const { settings, planIds, walkIds } = backup.manifest;

  report.areSettingsRestored = await mergeSettings(dependencies, settings);

  for (const planId of planIds) {
    const result = await mergePlan(dependencies, await backup.readPlan(planId)).catch(handleInvalidRecord);
    report[result].planCount += 1;
  }

  const otherWalks = (await dependencies.walks.listWalks()).filter(({ id }) => !walkIds.includes(id));
  await forEachWithProgress(walkIds, options, async (walkId, walkOptions) => {
    const entry = await backup.readWalk(walkId);
    const copy = findWalkCopy(otherWalks, decodeSummary(entry.summary));
    const walkResult = copy ? 'existing' : await mergeWalk(dependencies, entry).catch(handleInvalidRecord);
    report[walkResult].walkCount += 1;

    await forEachWithProgress(entry.photos, walkOptions, async (photo) => {
      const photoResult =
        walkResult === 'blocked'
          ? 'blocked'
          : await mergePhoto(dependencies, backup, photo, copy?.id ?? walkId);
      report[photoResult].photoCount += 1;
    });
  });
}
