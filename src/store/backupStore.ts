import { createStore } from 'zustand/vanilla';
import type { BackupProblem } from '../domain/backup/backupError';
import type { BackupReport, RestoreReport } from '../domain/backup/backupReport';
import type { ExportFile } from '../platform/files';

export type BackupPhase = 'writing' | 'checking' | 'restoring';
export type RestoreOutcome = 'complete' | 'cancelled' | 'failed';

export type BackupStep =
  | { status: 'running'; phase: BackupPhase; fileName: string; fraction: number }
  | { status: 'written'; file: ExportFile; fileName: string; sizeBytes: number; report: BackupReport }
  | { status: 'writeFailed' }
  | { status: 'rejected'; problem: BackupProblem }
  | { status: 'restored'; outcome: RestoreOutcome; report: RestoreReport };

/** `step` is null while there is no backup or restore to show. */
type BackupState = { step: BackupStep | null };

export function createBackupStore() {
  return createStore<BackupState>(() => ({ step: null }));
}
