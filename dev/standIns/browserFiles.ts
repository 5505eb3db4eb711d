import type { Files } from '../../src/platform/files';

export function openFileChooser(options?: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function downloadBlob(name: string, blob: Blob): void {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}

/** The browser's file chooser stands in for the document picker, and a download for the share sheet. */
export const browserFiles: Files = {
  async pickFile() {
    const [file] = await openFileChooser();
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  async shareTextFile({ name, mimeType, text }) {
    downloadBlob(name, new Blob([text], { type: mimeType }));
  },

  createExportFile({ name, mimeType }) {
    const parts: Blob[] = [];
    return {
      appendBytes: (bytes) => void parts.push(new Blob([bytes])),
      close: () => undefined,
      share: async () => downloadBlob(name, new Blob(parts, { type: mimeType })),
    };
  },

  removeExportFile: async () => undefined,
};
