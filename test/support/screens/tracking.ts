import type { LocationFix } from '../../../src/domain/track';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { deliverFixes } from '../services/recording';
import { pressButton, renderApp, runAndFlush } from './renderApp';

/** Launches the app and presses Start walk. */
export async function renderTracking(platform: FakePlatform = createFakePlatform()) {
  const app = await renderApp(platform);
  await pressButton('Start walk');
  return { ...app, receiveFixes: (fixes: LocationFix[]) => runAndFlush(() => deliverFixes(platform, fixes)) };
}

export async function finishWalk(): Promise<void> {
  await pressButton('Finish');
  await pressButton('Finish and save');
}
