import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';
import { removeIfPresent } from './removeIfPresent';

const getExportDirectory = () => new Directory(Paths.cache, 'shared');

/**
 * Returns an empty file in the cache, after deleting the previous one of its `kind`. A file cannot be deleted
 * when its own share sheet closes, because on Android the receiving app may still be reading it.
 */
function createTemporaryFile(kind: 'text' | 'export', name: string): File {
  const directory = new Directory(getExportDirectory(), kind);
  removeIfPresent(directory);
  const file = new File(directory, name);
  file.create({ intermediates: true });
  return file;
}

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const nativeFiles: Files = {
  async pickFile() {
    // Neither system has a reliable MIME type for GPX, so a filter would disable valid files.
    // Copying to the cache would read a file of any size before its size could be checked.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: asset.size ?? file.size,
      readText: () => file.text(),
      // Android's handle keeps no reference to its ParcelFileDescriptor, so any garbage collection can
      // close it. Each read therefore has its own handle, and one retry.
      readBytes: (offset, length) =>
        readRange(file, offset, length).catch(() => readRange(file, offset, length)),
    };
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = createTemporaryFile('text', name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  createExportFile({ name, mimeType }) {
    const file = createTemporaryFile('export', name);
    const handle = file.open(FileMode.Append);
    return {
      appendBytes: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },

  removeExportFile: async () => removeIfPresent(getExportDirectory()),
};
