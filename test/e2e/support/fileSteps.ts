import { readFile } from 'node:fs/promises';
import type { AppDriver } from './appDriver';

type ChosenFile = { name: string; buffer: Buffer; mimeType?: string };

/** Presses the button `buttonName`, and gives `files` to the file chooser that it opens. */
export async function chooseFiles(app: AppDriver, buttonName: string | RegExp, ...files: ChosenFile[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles(files.map((file) => ({ mimeType: 'application/octet-stream', ...file })));
}

/** Presses the button `buttonName`, and returns the content of the download that it starts. */
export async function downloadFile(app: AppDriver, buttonName: string | RegExp): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
}
