import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import {
  copyContents,
  exportBackup,
  repackZip,
  replaceZipText,
  runRestore,
  storeSampleData,
} from '../../../test/support/services/backup';
import type { BackupProblem } from '../../domain/backup/backupError';

type Alteration = (bytes: Uint8Array) => Uint8Array;

const NO_CONTENTS = { records: {}, files: {} };

const invertByte = (bytes: Uint8Array, offset: number) =>
  bytes.map((byte, index) => (index === offset ? ~byte : byte));
const replaceText =
  (pattern: string | RegExp, replacement: string): Alteration =>
  (bytes) =>
    replaceZipText(bytes, pattern, replacement);
const addEntry =
  (name: string): Alteration =>
  (bytes) =>
    repackZip(bytes, (entries) => [...entries, [name, strToU8('x')]]);
const removeEntries =
  (prefix: string): Alteration =>
  (bytes) =>
    repackZip(bytes, (entries) => entries.filter(([name]) => !name.startsWith(prefix)));

async function restoreOnFreshInstall(bytes: Uint8Array) {
  const platform = createFakePlatform();
  const step = await runRestore(platform, bytes);
  return { step, contents: copyContents(platform) };
}

test.each<[string, BackupProblem, Alteration]>([
  ['a GPX file', 'notBackup', () => strToU8('<gpx version="1.1"></gpx>')],
  ['another app’s zip file', 'notBackup', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['the first half of a backup', 'truncated', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['a backup without its last byte', 'truncated', (bytes) => bytes.subarray(0, -1)],
  ['a later format', 'newerVersion', replaceText(/^{"version":1.*/, '{"version":2}')],
  [
    'a changed byte in a photo',
    'damaged',
    (bytes) => invertByte(bytes, Buffer.from(bytes).indexOf('image-1')),
  ],
  ['a missing photo', 'damaged', removeEntries('photos/')],
  ['a missing plan', 'damaged', removeEntries('plans/')],
  ['an entry name with a parent segment', 'damaged', addEntry('photos/../../settings')],
  ['an absolute entry name', 'damaged', addEntry('/settings')],
  ['a photo uri outside its walk', 'damaged', replaceText(/"uri":"[^/]+/, '"uri":"..')],
  ['a mark of another walk', 'damaged', replaceText(/"walkId":"[^"]+/, '"walkId":"other')],
  ['an unknown difficulty', 'damaged', replaceText('"hard"', '"extreme"')],
  ['a start time outside the Date range', 'damaged', replaceText(/"startedAtMs":\d+/, '"startedAtMs":1e20')],
  ['a latitude of 95', 'damaged', replaceText(/"lat":[\d.]+/, '"lat":95')],
  ['a title too long to store', 'damaged', replaceText('Tryfan', 'a'.repeat(700_000))],
])('refuses %s as %s, and changes nothing', async (_description, problem, alterBytes) => {
  const { bytes } = await exportBackup((await storeSampleData()).platform);

  expect(await restoreOnFreshInstall(alterBytes(bytes))).toEqual({
    step: { status: 'rejected', problem },
    contents: NO_CONTENTS,
  });
});

test('restores a backup that a computer has unpacked and zipped again', async () => {
  const { platform } = await storeSampleData();
  const bytes = repackZip((await exportBackup(platform)).bytes, (entries) => [
    ['__MACOSX/Backup/._fellmark-backup.json', strToU8('metadata')],
    ...entries.map(([name, content]): [string, Uint8Array] => [`Backup/${name}`, content]),
  ]);

  const { contents } = await restoreOnFreshInstall(bytes);

  expect(contents).toEqual(copyContents(platform));
});

test('restores a backup that was zipped again with backslashes in its names', async () => {
  const { platform } = await storeSampleData();
  const bytes = repackZip((await exportBackup(platform)).bytes, (entries) =>
    entries.map(([name, content]) => [`Backup/${name}`.replaceAll('/', '\\'), content]),
  );

  const { contents } = await restoreOnFreshInstall(bytes);

  expect(contents).toEqual(copyContents(platform));
});

test('with any one byte changed, restores either everything or nothing', async () => {
  const { platform } = await storeSampleData();
  const { bytes } = await exportBackup(platform);
  const allowedResults = [
    ['rejected', NO_CONTENTS],
    ['restored', copyContents(platform)],
  ];

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), async (offset) => {
      const { step, contents } = await restoreOnFreshInstall(invertByte(bytes, offset));
      expect(allowedResults).toContainEqual([step?.status, contents]);
    }),
    { seed: 1, numRuns: 150 },
  );
});
