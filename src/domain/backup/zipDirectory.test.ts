import { strToU8, unzipSync, Zip, type ZipInputFile, zipSync } from 'fflate';
import { buildPickedFile, concatenateChunks } from '../../../test/fakes/fakeFiles';
import { runTaskSync } from '../incrementalTask';
import { readZipDirectory } from './zipDirectory';
import { readZipEntry, verifyChecksum } from './zipEntry';
import type { Bytes, ZipSource } from './zipFormat';
import { createZipWriter } from './zipWriter';

const CONTENT = strToU8('123456789');
/** The published check value of CRC-32 for CONTENT. */
const CONTENT_CRC = 0xcbf43926;

function writeStoredEntries(contents: Bytes[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter((bytes) => chunks.push(bytes));
  contents.forEach((bytes, index) => runTaskSync(zip.addStoredEntry(String(index), bytes)));
  zip.endFile();
  return concatenateChunks(chunks);
}

const createSource = (bytes: Uint8Array) => buildPickedFile('file.zip', bytes);

/** Reads across `chunks` without joining them, so that one buffer can stand for gigabytes. */
function createChunkedSource(chunks: Uint8Array[]): ZipSource {
  return {
    sizeBytes: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    async readBytes(offset, length) {
      let chunkOffset = 0;
      const parts = chunks.map((chunk) => {
        const startIndex = offset - chunkOffset;
        chunkOffset += chunk.length;
        return chunk.subarray(Math.max(0, startIndex), Math.max(0, startIndex + length));
      });
      return new Uint8Array(concatenateChunks(parts));
    },
  };
}

async function readLastEntry(source: ZipSource): Promise<Bytes> {
  const entry = (await readZipDirectory(source)).at(-1)!;
  const bytes = await readZipEntry(source, entry);
  runTaskSync(verifyChecksum(entry, bytes));
  return bytes;
}

test('lists the name, size and CRC-32 of an entry', async () => {
  const entries = await readZipDirectory(createSource(zipSync({ 'Càrn.txt': CONTENT })));

  expect(entries).toMatchObject([{ name: 'Càrn.txt', sizeBytes: 9, crc: CONTENT_CRC }]);
});

test('reads an entry that contains zip signatures', async () => {
  const content = strToU8('a PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 PK\x06\x06 z');

  expect(await readLastEntry(createSource(writeStoredEntries([content])))).toEqual(content);
});

test.each([0, 1_000_000, 2_500_000])('writes an entry of %d bytes whole', (sizeBytes) => {
  const content = new Uint8Array(sizeBytes).map((_, index) => index % 251);

  const entries = unzipSync(writeStoredEntries([content]));

  expect(Buffer.compare(entries['0']!, content)).toBe(0);
});

test('lists more than 65,535 entries', async () => {
  const bytes = writeStoredEntries(Array<Bytes>(65_540).fill(CONTENT));

  expect(await readZipDirectory(createSource(bytes))).toHaveLength(65_540);
});

test('reads an entry that starts past 4 GB', async () => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, bytes) => chunks.push(bytes));
  for (const bytes of [...Array<Bytes>(90).fill(new Uint8Array(50_000_000)), CONTENT]) {
    // A plain ZipInputFile skips the checksum of 4.5 GB.
    const entry: ZipInputFile = { filename: 'photo', size: bytes.length, crc: CONTENT_CRC, compression: 0 };
    zip.add(entry);
    entry.ondata!(null, bytes, true);
  }
  zip.end();

  expect(await readLastEntry(createChunkedSource(chunks))).toEqual(CONTENT);
});

test.each([
  { sizeBytes: 10, problem: 'damaged' },
  { sizeBytes: 64_000_001, problem: 'tooLarge' },
])('reports $problem for 1,000 bytes that are declared as $sizeBytes', async ({ sizeBytes, problem }) => {
  const source = createSource(zipSync({ zeros: new Uint8Array(1000) }));
  const [entry] = await readZipDirectory(source);

  await expect(readZipEntry(source, { ...entry!, sizeBytes })).rejects.toMatchObject({ problem });
});
