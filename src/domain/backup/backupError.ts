export type BackupProblem =
  'notBackup' | 'truncated' | 'damaged' | 'newerVersion' | 'tooLarge' | 'unreadable';

/** A file cannot be restored. `problem` selects the text that the walker reads. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.problem = problem;
  }
}

/** Runs `decode`, and reports any error as damage to the part of the file that `partName` names. */
export function decodePart<Result>(partName: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw new BackupError('damaged', `Cannot decode ${partName}`, { cause });
  }
}
