import { Inflate, ZipPassThrough } from 'fflate';
import type { IncrementalTask } from '../incrementalTask';
import { BackupError, decodePart } from './backupError';
import { assertPartSize, type ZipEntry } from './zipDirectory';
import { type Bytes, DEFLATE_METHOD, pushSlices, readInteger, type ZipSource } from './zipFormat';

const LOCAL_HEADER_LENGTH = 30;

/** Deflate expands at most about 1,000 times, so one slice yields at most about 16 MB. */
const INFLATE_SLICE_SIZE_BYTES = 16_000;

/** @throws RangeError as soon as the output exceeds `sizeBytes`. */
function inflateBytes(compressedBytes: Bytes, sizeBytes: number): Bytes {
  const output = new Uint8Array(sizeBytes);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_SLICE_SIZE_BYTES) {
    const endOffset = offset + INFLATE_SLICE_SIZE_BYTES;
    inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
  }
  return output;
}

/** Resolves to the content of `entry`, unverified. A method other than deflate is read as stored. */
export async function readZipEntry(source: ZipSource, entry: ZipEntry): Promise<Bytes> {
  const { name, method, sizeBytes, compressedSizeBytes, headerOffset } = entry;
  assertPartSize(name, Math.max(sizeBytes, compressedSizeBytes));
  const header = await source.readBytes(headerOffset, LOCAL_HEADER_LENGTH);
  const nameAndExtraLength = decodePart(name, () => readInteger(header, 26, 2) + readInteger(header, 28, 2));
  const bytes = await source.readBytes(
    headerOffset + header.length + nameAndExtraLength,
    compressedSizeBytes,
  );
  return method === DEFLATE_METHOD ? decodePart(name, () => inflateBytes(bytes, sizeBytes)) : bytes;
}

/** @throws BackupError when `bytes` do not have the CRC-32 of `entry`. */
export function* verifyChecksum(entry: ZipEntry, bytes: Bytes): IncrementalTask<void> {
  // fflate exposes its CRC-32 only through an entry.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;
  yield* pushSlices(checksum, bytes);
  const crc = checksum.crc >>> 0;
  if (crc !== entry.crc)
    throw new BackupError('damaged', `crc of ${entry.name} must be ${entry.crc}; received ${crc}`);
}
