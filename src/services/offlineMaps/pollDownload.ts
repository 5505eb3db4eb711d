import type { DownloadProgress } from '../../domain/offlineMaps/savedMap';
import type { MapDownload } from '../../platform/offlineMaps';
import { TimeoutError } from '../async/rejectAfterTimeout';
import { waitForDelay } from '../async/waitForDelay';

export const POLL_INTERVAL_MS = 500;
/** Progress can move a whole tile pack at a time, which takes minutes on a weak signal. */
export const STALL_TIMEOUT_MS = 180_000;

type Callbacks = { isCancelled: () => boolean; onProgress: (progress: DownloadProgress) => Promise<void> };

/** Resolves to the final progress, or to null once cancelled. Rejects when `download` fails or stalls. */
export async function pollDownload(
  download: MapDownload,
  { isCancelled, onProgress }: Callbacks,
): Promise<DownloadProgress | null> {
  let previousSizeBytes = 0;
  // Summed from the polls, so that time for which the app is suspended does not count.
  let stalledMs = 0;

  while (stalledMs < STALL_TIMEOUT_MS) {
    await waitForDelay(POLL_INTERVAL_MS);
    if (isCancelled()) return null;
    const progress = await download.getProgress();
    if (progress.isComplete) return progress;
    await onProgress(progress);
    stalledMs = progress.sizeBytes > previousSizeBytes ? 0 : stalledMs + POLL_INTERVAL_MS;
    previousSizeBytes = progress.sizeBytes;
  }
  throw new TimeoutError(STALL_TIMEOUT_MS);
}
