import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';

/**
 * Returns a path in the cache, after deleting the file that was shared before. A file cannot be deleted
 * when its own share sheet closes, because on Android the receiving app may still be reading it.
 */
function createTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name);
}

export const nativeFiles: Files = {
  async pickFile() {
    // Neither system has a reliable MIME type for GPX, so a filter would disable valid files.
    // Copying to the cache would read a file of any size before its size could be checked.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = createTemporaryFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
