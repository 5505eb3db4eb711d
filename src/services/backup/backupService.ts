import { BackupError } from '../../domain/backup/backupError';
import { createItemCounts } from '../../domain/backup/backupReport';
import { createZipWriter } from '../../domain/backup/zipWriter';
import { formatDate } from '../../domain/format';
import type { PickedFile } from '../../platform/files';
import { type BackupPhase, type BackupStep, createBackupStore } from '../../store/backupStore';
import type { TaskOptions } from '../async/runTaskAsync';
import { type BackupDependencies, mergeBackup } from './mergeBackup';
import { type Backup, openBackup } from './openBackup';
import { writeBackup } from './writeBackup';

const ZIP_MIME_TYPE = 'application/zip';

/** Runs one backup or restore at a time. Progress and every outcome go to `step`. */
export function createBackupService(dependencies: BackupDependencies) {
  const { clock, files } = dependencies.platform;
  const store = createBackupStore();
  let activeController: AbortController | null = null;

  const setStep = (step: BackupStep | null) => store.setState({ step });

  function startPhase(phase: BackupPhase, fileName: string, signal: AbortSignal): TaskOptions {
    const onProgress = (fraction: number) => setStep({ status: 'running', phase, fileName, fraction });
    onProgress(0);
    return { signal, onProgress };
  }

  /** Publishes the step that `operation` resolves to. Does nothing while another operation runs. */
  async function runOperation(operation: (signal: AbortSignal) => Promise<BackupStep | null>): Promise<void> {
    if (activeController) return;
    activeController = new AbortController();
    setStep(await operation(activeController.signal));
    activeController = null;
  }

  async function writeFile(signal: AbortSignal): Promise<BackupStep> {
    const fileName = `Fellmark ${formatDate(clock.getNowMs(), 'iso')}.zip`;
    const file = files.createExportFile({ name: fileName, mimeType: ZIP_MIME_TYPE });
    try {
      const zip = createZipWriter((bytes) => file.appendBytes(bytes));
      const report = await writeBackup(dependencies, zip, startPhase('writing', fileName, signal));
      return { status: 'written', file, fileName, sizeBytes: zip.endFile(), report };
    } finally {
      file.close();
    }
  }

  async function createBackup(signal: AbortSignal): Promise<BackupStep | null> {
    try {
      return await writeFile(signal);
    } catch {
      // The next launch removes a file that is left behind.
      await files.removeExportFile().catch(() => undefined);
      return signal.aborted ? null : { status: 'writeFailed' };
    }
  }

  async function mergeFile(file: PickedFile, backup: Backup, signal: AbortSignal): Promise<BackupStep> {
    const report = {
      added: createItemCounts(),
      existing: createItemCounts(),
      blocked: createItemCounts(),
      areSettingsRestored: false,
    };
    try {
      await mergeBackup(dependencies, backup, report, startPhase('restoring', file.name, signal));
      return { status: 'restored', outcome: 'complete', report };
    } catch {
      return { status: 'restored', outcome: signal.aborted ? 'cancelled' : 'failed', report };
    }
  }

  async function restoreBackup(signal: AbortSignal): Promise<BackupStep | null> {
    try {
      const file = await files.pickFile();
      if (!file) return null;
      const options = startPhase('checking', file.name, signal);
      const backup = await openBackup(file);
      await backup.validateEntries(options);
      return signal.aborted ? null : await mergeFile(file, backup, signal);
    } catch (error) {
      if (signal.aborted) return null;
      return { status: 'rejected', problem: error instanceof BackupError ? error.problem : 'unreadable' };
    }
  }

  return {
    store,
    /** Writes the file without sharing it, so that a share sheet never opens over the PIN gate. */
    createBackup: () => runOperation(createBackup),
    /** Asks for a file, validates all of it, and only then merges it. */
    restoreBackup: () => runOperation(restoreBackup),
    cancelOperation: () => activeController?.abort(),
    clearStep: () => setStep(null),

    /** Removes the file that an earlier launch exported, which can be gigabytes. */
    async removeStaleExport(): Promise<void> {
      // Android runs the launch work again when it recreates the activity, possibly during a backup.
      if (!store.getState().step) await files.removeExportFile();
    },
  };
}
