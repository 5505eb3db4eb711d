import { GpxError, type GpxProblem } from '../../domain/gpx/gpxError';
import type { GpxReadStep } from '../../domain/gpx/gpxReadStep';
import type { IncrementalTask } from '../../domain/incrementalTask';
import type { Platform } from '../../platform/platform';
import { runTaskAsync } from '../async/runTaskAsync';

const MAX_SIZE_BYTES = 25_000_000;

/** Picks and reads one GPX file at a time. Progress and rejections go to `onStep`. */
export function createGpxPicker({ files }: Platform, onStep: (step: GpxReadStep) => void) {
  let activeController: AbortController | null = null;

  return {
    /** Resolves to the task's result, or to null if the walker cancels or the file is rejected. */
    async pickAndParseFile<Result>(
      createTask: (xml: string, fileName: string) => IncrementalTask<Result>,
    ): Promise<Result | null> {
      // The native picker rejects a second request, such as a double tap makes.
      if (activeController) return null;
      activeController = new AbortController();
      const { signal } = activeController;
      try {
        const file = await files.pickFile();
        if (!file) return null;
        const onProgress = (fraction: number) => onStep({ status: 'reading', fileName: file.name, fraction });
        onProgress(0);
        if (file.sizeBytes > MAX_SIZE_BYTES) {
          throw new GpxError({ code: 'tooLarge', maxSizeBytes: MAX_SIZE_BYTES });
        }
        return await runTaskAsync(createTask(await file.readText(), file.name), { signal, onProgress });
      } catch (error) {
        const problem: GpxProblem = error instanceof GpxError ? error.problem : { code: 'unreadable' };
        if (!signal.aborted) onStep({ status: 'rejected', problem });
        return null;
      } finally {
        // After an abort, activeController may already belong to a later request.
        if (!signal.aborted) activeController = null;
      }
    },

    abortReading(): void {
      activeController?.abort();
      activeController = null;
    },
  };
}
