export function createFakePhotoFiles() {
  const items = new Map<string, Uint8Array<ArrayBuffer>>();
  const failures = { isDiskFull: false };

  async function writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (failures.isDiskFull) throw new Error(`Cannot write path ${path}: disk is full`);
    items.set(path, bytes);
  }

  return {
    items,
    failures,
    writeFile,
    /** The copy holds the text of `sourceUri`, so that a test can tell images apart. */
    copyFile: (sourceUri: string, path: string) =>
      writeFile(path, Uint8Array.from(new TextEncoder().encode(sourceUri))),
    async readFile(path: string) {
      const bytes = items.get(path);
      if (!bytes) throw new Error(`No file has path ${path}`);
      return bytes;
    },
    resolveUri: async (path: string) => (items.has(path) ? `file:///photos/${path}` : null),
    async removeFile(path: string) {
      items.delete(path);
    },
    async removeDirectory(directoryName: string) {
      for (const path of items.keys()) if (path.startsWith(`${directoryName}/`)) items.delete(path);
    },
  };
}
