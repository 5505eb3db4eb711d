import { strFromU8 } from 'fflate';
import type * as z from 'zod/mini';
import { BackupError, decodePart } from '../../domain/backup/backupError';
import { readZipDirectory, type ZipEntry } from '../../domain/backup/zipDirectory';
import { readZipEntry, verifyChecksum } from '../../domain/backup/zipEntry';
import type { ZipSource } from '../../domain/backup/zipFormat';
import { runTaskSync } from '../../domain/incrementalTask';
import type { Photo } from '../../domain/photos/photo';
import {
  BACKUP_VERSION,
  createPlanEntrySchema,
  createWalkEntrySchema,
  getPhotoEntryName,
  getPlanEntryName,
  getWalkEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  manifestVersionSchema,
} from '../../storage/backupFormat';
import { runTaskAsync, type TaskOptions } from '../async/runTaskAsync';
import { forEachWithProgress } from './forEachWithProgress';

/** Matches an absolute path, or one with a ".." segment. */
const UNSAFE_NAME_PATTERN = /^(\/|\w:)|(^|\/)\.\.(\/|$)/;

/** Returns a lookup by name relative to the manifest, because unpacking and zipping again adds a root directory. */
function createEntryLookup(entries: ZipEntry[]): (name: string) => ZipEntry {
  const manifestEntry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME);
  if (!manifestEntry) throw new BackupError('notBackup', `No entry is named ${MANIFEST_ENTRY_NAME}`);
  const unsafeEntry = entries.find(({ name }) => UNSAFE_NAME_PATTERN.test(name));
  if (unsafeEntry) {
    throw new BackupError('damaged', `Entry name "${unsafeEntry.name}" is outside the archive`);
  }

  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return (name) => {
    const entry = entriesByName.get(rootDirectory + name);
    if (!entry) throw new BackupError('damaged', `No entry is named ${name}`);
    return entry;
  };
}

/** Opens a backup for reading. It and its methods reject with a BackupError, or with the error of a failed read. */
export async function openBackup(source: ZipSource) {
  const getEntry = createEntryLookup(await readZipDirectory(source));

  async function readJson<Value>(name: string, schema: z.ZodMiniType<Value>): Promise<Value> {
    const entry = getEntry(name);
    const bytes = await readZipEntry(source, entry);
    runTaskSync(verifyChecksum(entry, bytes));
    return decodePart(name, () => schema.parse(JSON.parse(strFromU8(bytes))));
  }

  const { version } = await readJson(MANIFEST_ENTRY_NAME, manifestVersionSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version must be at most ${BACKUP_VERSION}; received ${version}`);
  }

  const manifest = await readJson(MANIFEST_ENTRY_NAME, manifestSchema);
  const readWalk = (walkId: string) => readJson(getWalkEntryName(walkId), createWalkEntrySchema(walkId));
  const readPlan = (planId: string) => readJson(getPlanEntryName(planId), createPlanEntrySchema(planId));

  async function verifyPhotoFile(photo: Photo, options: TaskOptions): Promise<void> {
    const entry = getEntry(getPhotoEntryName(photo));
    await runTaskAsync(verifyChecksum(entry, await readZipEntry(source, entry)), options);
  }

  return {
    manifest,
    readWalk,
    readPlan,
    /** Skips the checksum, which `validateEntries` has verified. */
    readPhotoFile: (photo: Photo) => readZipEntry(source, getEntry(getPhotoEntryName(photo))),

    /** Reads and checks every entry that a restore would use, and keeps none of them. */
    async validateEntries(options: TaskOptions): Promise<void> {
      await forEachWithProgress(manifest.walkIds, options, async (walkId, walkOptions) =>
        forEachWithProgress((await readWalk(walkId)).photos, walkOptions, verifyPhotoFile),
      );
      for (const planId of manifest.planIds) await readPlan(planId);
    },
  };
}

export type Backup = Awaited<ReturnType<typeof openBackup>>;
