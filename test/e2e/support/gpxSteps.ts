import type { AppDriver } from './appDriver';

/** Starts an import from History and gives the browser's file chooser a file that holds `text`. */
export async function importGpxFile(app: AppDriver, text: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('History');
  await app.pressButton('Import GPX');
  await (
    await fileChooser
  ).setFiles({ name: 'walk.gpx', mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}
