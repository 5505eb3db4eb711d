import type { ExportFile, FileDetails, PickedFile, TextFile } from '../../src/platform/files';

export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readText: async () => (typeof content === 'string' ? content : new TextDecoder().decode(content)),
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

export function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFiles() {
  const files = {
    /** What the walker chooses in the picker; null cancels it. */
    pickedFile: null as PickedFile | null,
    sharedFiles: [] as TextFile[],
    sharedExports: [] as (FileDetails & { bytes: Uint8Array })[],
    hasExportFile: false,
    isShareFailing: false,
    isDiskFull: false,
    pickFile: async () => files.pickedFile,

    async shareTextFile(file: TextFile) {
      if (files.isShareFailing) throw new Error(`Cannot write file ${file.name}`);
      files.sharedFiles.push(file);
    },

    createExportFile(details: FileDetails): ExportFile {
      const chunks: Uint8Array[] = [];
      files.hasExportFile = true;
      return {
        appendBytes(bytes) {
          if (files.isDiskFull) throw new Error(`Cannot write file ${details.name}: disk is full`);
          chunks.push(bytes);
        },
        close: () => undefined,
        async share() {
          if (files.isShareFailing) throw new Error(`Cannot share file ${details.name}`);
          files.sharedExports.push({ ...details, bytes: concatenateChunks(chunks) });
        },
      };
    },

    async removeExportFile() {
      files.hasExportFile = false;
    },
  };
  return files;
}
