import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PhotoFiles } from '../photoFiles';
import { removeIfPresent } from './removeIfPresent';

type BackupExclusion = { excludeFromBackup(fileUri: string): Promise<void> };

const getRootDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (path: string) => new File(getRootDirectory(), path);

export function createNativePhotoFiles(deviceSupport: BackupExclusion): PhotoFiles {
  async function prepareDestination(path: string): Promise<File> {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // On Android, the manifest turns backup off for the whole app.
    if (Platform.OS === 'ios') await deviceSupport.excludeFromBackup(getRootDirectory().uri);
    return file;
  }

  return {
    async copyFile(sourceUri, path) {
      await new File(sourceUri).copy(await prepareDestination(path));
    },

    async writeFile(path, bytes) {
      const temporaryFile = new File(Paths.cache, 'photo.partial');
      removeIfPresent(temporaryFile);
      temporaryFile.write(bytes);
      await temporaryFile.move(await prepareDestination(path), { overwrite: true });
    },

    readFile: (path) => getFile(path).bytes(),

    async resolveUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },

    removeFile: async (path) => removeIfPresent(getFile(path)),
    removeDirectory: async (directoryName) =>
      removeIfPresent(new Directory(getRootDirectory(), directoryName)),
  };
}
