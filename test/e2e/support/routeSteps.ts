import type { AppDriver } from './appDriver';
import { chooseFiles } from './fileSteps';
import { walkForTwoHours } from './walkSteps';

/** Opens a new plan and attaches a file that contains `text`. */
export async function chooseRouteFile(app: AppDriver, text: string): Promise<void> {
  await app.pressButton('Plan a walk');
  await chooseFiles(app, /^Attach a GPX route/, { name: 'Lakes weekend.gpx', buffer: Buffer.from(text) });
}

/** Opens Tracking two hours into the sample route. */
export async function followSampleRoute(app: AppDriver): Promise<void> {
  await app.runDevAction('Sample route', 'Plan it for today');
  await walkForTwoHours(app);
}
