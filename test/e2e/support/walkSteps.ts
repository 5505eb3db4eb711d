import type { AppDriver } from './appDriver';

export async function startWalk(app: AppDriver): Promise<void> {
  await app.pressButton('Start walk');
  await app.waitForText('Finish');
}

/** Opens Tracking two hours into the sample walk. */
export async function walkForTwoHours(app: AppDriver): Promise<void> {
  await startWalk(app);
  await app.runDevAction('Replay sample walk', 'First 2 hours');
}

export async function finishWalk(app: AppDriver): Promise<void> {
  await app.pressButton('Finish');
  await app.pressButton('Finish and save');
}
