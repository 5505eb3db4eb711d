// Reads the central directory of a zip file (PKWARE APPNOTE, 4.3.12 to 4.3.16 and 4.5.3).
// fflate's unzipSync needs the whole file in memory, and its streaming Unzip ends an entry at
// the first four bytes that look like a zip signature, which gigabytes of photos are likely to contain.
import { strFromU8 } from 'fflate';
import { BackupError, decodePart } from './backupError';
import { type Bytes, MAX_PART_SIZE_BYTES, readInteger, type ZipSource } from './zipFormat';

export type ZipEntry = {
  name: string;
  method: number;
  crc: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffset: number;
};

const END_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const DIRECTORY_HEADER_LENGTH = 46;

const ZIP64_END_SIGNATURE = 'PK\x06\x06';
/** The Zip64 end record and its locator, which come directly before the end record. */
const ZIP64_END_LENGTH = 76;
const ZIP64_FIELD_ID = 1;
/** Stands in a 32-bit field for a value that is in the Zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;

/** @throws BackupError when `sizeBytes` is over the limit. */
export function assertPartSize(partName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_PART_SIZE_BYTES) {
    throw new BackupError(
      'tooLarge',
      `${partName} exceeds ${MAX_PART_SIZE_BYTES} bytes; received ${sizeBytes}`,
    );
  }
}

async function locateDirectory(source: ZipSource): Promise<{ offset: number; sizeBytes: number }> {
  const tailLength = Math.min(source.sizeBytes, ZIP64_END_LENGTH + END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await source.readBytes(source.sizeBytes - tailLength, tailLength);
  const tailText = strFromU8(tail, true);
  const endOffset = tailText.lastIndexOf(END_SIGNATURE, tail.length - END_RECORD_LENGTH);

  if (endOffset < 0 || tail.length < END_RECORD_LENGTH) {
    const hasZipPrefix = 'PK'.startsWith(strFromU8(await source.readBytes(0, 2), true));
    throw new BackupError(hasZipPrefix ? 'truncated' : 'notBackup', 'The file has no zip end record');
  }

  const zip64Offset = endOffset - ZIP64_END_LENGTH;
  return zip64Offset >= 0 && tailText.startsWith(ZIP64_END_SIGNATURE, zip64Offset)
    ? { sizeBytes: readInteger(tail, zip64Offset + 40, 8), offset: readInteger(tail, zip64Offset + 48, 8) }
    : { sizeBytes: readInteger(tail, endOffset + 12, 4), offset: readInteger(tail, endOffset + 16, 4) };
}

/** Replaces each placeholder in `entry` with the next value of its Zip64 extra field, if it has one. */
function applyZip64Field(entry: ZipEntry, extraFields: Bytes): void {
  for (let offset = 0; offset < extraFields.length; offset += 4 + readInteger(extraFields, offset + 2, 2)) {
    if (readInteger(extraFields, offset, 2) !== ZIP64_FIELD_ID) continue;
    (['sizeBytes', 'compressedSizeBytes', 'headerOffset'] as const)
      .filter((key) => entry[key] === ZIP64_PLACEHOLDER)
      .forEach((key, index) => (entry[key] = readInteger(extraFields, offset + 4 + 8 * index, 8)));
  }
}

function parseDirectory(directory: Bytes): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.length) {
    const nameOffset = offset + DIRECTORY_HEADER_LENGTH;
    const extraOffset = nameOffset + readInteger(directory, offset + 28, 2);
    const commentOffset = extraOffset + readInteger(directory, offset + 30, 2);
    const entry = {
      // Windows PowerShell's Compress-Archive separates directories with backslashes.
      name: strFromU8(directory.subarray(nameOffset, extraOffset)).replaceAll('\\', '/'),
      method: readInteger(directory, offset + 10, 2),
      crc: readInteger(directory, offset + 16, 4),
      compressedSizeBytes: readInteger(directory, offset + 20, 4),
      sizeBytes: readInteger(directory, offset + 24, 4),
      headerOffset: readInteger(directory, offset + 42, 4),
    };
    applyZip64Field(entry, directory.subarray(extraOffset, commentOffset));
    entries.push(entry);
    offset = commentOffset + readInteger(directory, offset + 32, 2);
  }
  return entries;
}

/** Rejects with a BackupError unless `source` is a whole zip file, or with the error of a failed read. */
export async function readZipDirectory(source: ZipSource): Promise<ZipEntry[]> {
  const { offset, sizeBytes } = await locateDirectory(source);
  assertPartSize('The central directory', sizeBytes);
  const directory = await source.readBytes(offset, sizeBytes);
  return decodePart('the central directory', () => parseDirectory(directory));
}
