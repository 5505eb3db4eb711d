import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFiles } from './files';

// expo-file-system runs on the in-memory mock that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { name: "Tom & Jo's #1.gpx", mimeType: 'application/gpx+xml', text: '<gpx/>' };

function stubPickedDocument(size: number | undefined) {
  const file = new File(Paths.cache, 'picked');
  file.write('<gpx/>');
  const assets = [{ uri: file.uri, name: 'Catbells.gpx', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

const getFirstSharedFile = () => new File(jest.mocked(shareAsync).mock.calls[0]![0]);

test('offers every file type and copies nothing', async () => {
  stubPickedDocument(6);

  await nativeFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile()).toBeNull();
});

test("returns the picker's name and size", async () => {
  stubPickedDocument(2048);

  expect(await nativeFiles.pickFile()).toMatchObject({ name: 'Catbells.gpx', sizeBytes: 2048 });
});

test('asks the file system for a size that an Android provider omits', async () => {
  stubPickedDocument(undefined);

  expect(await nativeFiles.pickFile()).toMatchObject({ sizeBytes: '<gpx/>'.length });
});

test('reads the picked file', async () => {
  stubPickedDocument(6);

  const file = await nativeFiles.pickFile();

  expect(await file?.readText()).toBe('<gpx/>');
});

test('shares a file with the given name, text and MIME type', async () => {
  await nativeFiles.shareTextFile(GPX_FILE);

  expect(getFirstSharedFile().name).toBe(GPX_FILE.name);
  expect(await getFirstSharedFile().text()).toBe(GPX_FILE.text);
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: GPX_FILE.mimeType });
});

test('deletes the previously shared file', async () => {
  await nativeFiles.shareTextFile(GPX_FILE);

  await nativeFiles.shareTextFile({ ...GPX_FILE, name: 'Tryfan.gpx' });

  expect(getFirstSharedFile().exists).toBe(false);
});

test('reads a range of the picked file, up to its end', async () => {
  stubPickedDocument(6);

  const file = await nativeFiles.pickFile();

  expect(String.fromCharCode(...(await file!.readBytes(3, 100)))).toBe('x/>');
});

test('retries a range once after its handle fails', async () => {
  stubPickedDocument(6);
  const file = await nativeFiles.pickFile();
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error('Bad file descriptor');
  });

  expect(await file!.readBytes(0, 4)).toHaveLength(4);
});

test('shares the parts of an export as one file', async () => {
  const file = nativeFiles.createExportFile({ name: 'backup.zip', mimeType: 'application/zip' });
  file.appendBytes(Uint8Array.of(1, 2));
  file.appendBytes(Uint8Array.of(3));
  file.close();

  await file.share();

  expect(await getFirstSharedFile().bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('removes the last export on request', async () => {
  await nativeFiles.shareTextFile(GPX_FILE);

  await nativeFiles.removeExportFile();

  expect(getFirstSharedFile().exists).toBe(false);
});

test('keeps an export that is still to be shared when a text file is shared', async () => {
  const file = nativeFiles.createExportFile({ name: 'backup.zip', mimeType: 'application/zip' });
  file.close();

  await nativeFiles.shareTextFile(GPX_FILE);
  await file.share();

  expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).exists).toBe(true);
});
