import type { ZipPassThrough } from 'fflate';
import type { IncrementalTask } from '../incrementalTask';

export type Bytes = Uint8Array<ArrayBuffer>;

export type ZipSource = { sizeBytes: number; readBytes(offset: number, length: number): Promise<Bytes> };

export const DEFLATE_METHOD = 8;

/** The largest entry or central directory, each of which is held in memory whole. */
export const MAX_PART_SIZE_BYTES = 64_000_000;

const SLICE_SIZE_BYTES = 1_000_000;

/** Feeds `bytes` to `entry`, whose CRC-32 is too slow for a whole photo at once on a phone. */
export function* pushSlices(entry: ZipPassThrough, bytes: Bytes): IncrementalTask<void> {
  let offset = 0;
  for (; bytes.length - offset > SLICE_SIZE_BYTES; offset += SLICE_SIZE_BYTES) {
    entry.push(bytes.subarray(offset, offset + SLICE_SIZE_BYTES));
    yield (offset + SLICE_SIZE_BYTES) / bytes.length;
  }
  entry.push(bytes.subarray(offset), true);
}

/** Reads a little-endian unsigned integer. @throws RangeError when it is not all inside `bytes`. */
export function readInteger(bytes: Bytes, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw new RangeError(`offset must be in [0, ${bytes.length - byteCount}]; received ${offset}`);
  }
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}
