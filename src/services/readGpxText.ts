import { GpxError } from '../domain/gpx/gpxError';
import type { PickedFile } from '../platform/files';

const MAX_SIZE_BYTES = 25_000_000;

/** Rejects with a GpxError, before reading anything, if `file` is over the size limit. */
export async function readGpxText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_SIZE_BYTES) {
    throw new GpxError({ code: 'tooLarge', maxSizeBytes: MAX_SIZE_BYTES });
  }
  return file.readText();
}
