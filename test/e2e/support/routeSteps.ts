import type { AppDriver } from './appDriver';
import { walkForTwoHours } from './walkSteps';

/** Opens a new plan and gives the browser's file chooser a file that holds `text`. */
export async function chooseRouteFile(app: AppDriver, text: string): Promise<void> {
  await app.pressButton('Plan a walk');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Attach a GPX route/);
  const file = { name: 'Lakes weekend.gpx', mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

/** Opens Tracking two hours into the sample route. */
export async function followSampleRoute(app: AppDriver): Promise<void> {
  await app.runDevAction('Sample route', 'Plan it for today');
  await walkForTwoHours(app);
}
