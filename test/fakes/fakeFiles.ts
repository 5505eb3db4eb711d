import type { PickedFile, TextFile } from '../../src/platform/files';

export function buildPickedFile(name: string, text: string): PickedFile {
  return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFiles() {
  const files = {
    /** What the walker chooses in the picker; null cancels it. */
    pickedFile: null as PickedFile | null,
    sharedFiles: [] as TextFile[],
    isShareFailing: false,
    pickFile: async () => files.pickedFile,
    async shareTextFile(file: TextFile) {
      if (files.isShareFailing) throw new Error(`Cannot write file ${file.name}`);
      files.sharedFiles.push(file);
    },
  };
  return files;
}
