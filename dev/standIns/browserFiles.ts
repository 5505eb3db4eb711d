import type { Files } from '../../src/platform/files';

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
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
    const file = await openFileChooser();
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },

  async shareTextFile({ name, mimeType, text }) {
    downloadBlob(name, new Blob([text], { type: mimeType }));
  },
};
