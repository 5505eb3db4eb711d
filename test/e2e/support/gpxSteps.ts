import type { AppDriver } from './appDriver';
import { chooseFiles } from './fileSteps';

/** Starts an import from History of a file that contains `text`. */
export async function importGpxFile(app: AppDriver, text: string): Promise<void> {
  await app.pressButton('History');
  await chooseFiles(app, 'Import GPX', { name: 'walk.gpx', buffer: Buffer.from(text) });
}
