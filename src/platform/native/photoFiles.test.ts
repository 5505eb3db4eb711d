import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createNativePhotoFiles } from './photoFiles';

// expo-file-system runs on the in-memory mock that it ships.
const excludeFromBackup = jest.fn();
const photoFiles = createNativePhotoFiles({ excludeFromBackup });

const PATH = 'walk-1/photo-1.jpg';
const BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

afterEach(async () => {
  jest.restoreAllMocks();
  await photoFiles.removeDirectory('walk-1');
});

test('copies a picked file', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write(BYTES);

  await photoFiles.copyFile(source.uri, PATH);

  expect(await photoFiles.readFile(PATH)).toEqual(BYTES);
});

test('resolves a path against the current document directory', async () => {
  await photoFiles.writeFile(PATH, BYTES);

  expect(await photoFiles.resolveUri(PATH)).toBe(`${Paths.document.uri}photos/${PATH}`);
});

test('a second write replaces the file', async () => {
  await photoFiles.writeFile(PATH, Uint8Array.of(1, 2, 3, 4, 5));

  await photoFiles.writeFile(PATH, BYTES);

  expect(await photoFiles.readFile(PATH)).toEqual(BYTES);
});

test('excludes the photo directory from backup on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await photoFiles.writeFile(PATH, BYTES);

  expect(excludeFromBackup).toHaveBeenCalledWith(new Directory(Paths.document, 'photos').uri);
});

test('does not call the iOS-only exclusion on Android', async () => {
  await photoFiles.writeFile(PATH, BYTES);

  expect(excludeFromBackup).not.toHaveBeenCalled();
});

test.each([
  ['removeFile', PATH],
  ['removeDirectory', 'walk-1'],
] as const)('%s removes the file, and can be repeated', async (methodName, path) => {
  await photoFiles.writeFile(PATH, BYTES);

  await photoFiles[methodName](path);
  await photoFiles[methodName](path);

  expect(await photoFiles.resolveUri(PATH)).toBeNull();
});
