import type { LocationFix } from '../../src/domain/track/locationFix';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { advanceTime, pressButton, renderApp, runAndFlush } from './renderApp';
import { buildSummitFix } from './summitFix';

const TIME_STEP_MS = 200;

export async function openWhereAmI(platform: FakePlatform = createFakePlatform()) {
  const app = await renderApp(platform);
  await pressButton('Where am I');
  return app;
}

/** Delivers a current fix, on Scafell Pike unless `overrides` says otherwise. */
export function deliverSummitFix(
  { clock, location }: FakePlatform,
  overrides?: Partial<LocationFix>,
): Promise<void> {
  return runAndFlush(() =>
    location.deliverFixes([buildSummitFix({ timestampMs: clock.getNowMs(), ...overrides })]),
  );
}

export async function openDistress(torchOverrides?: Partial<FakePlatform['torch']>) {
  const app = await openWhereAmI();
  Object.assign(app.platform.torch, torchOverrides);
  await pressButton('Distress signal');
  await advanceTime(0);
  return app;
}

/** Advances in steps, because one `act` scope renders only its final state and would skip whole flashes. */
export async function runSignal(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) await advanceTime(TIME_STEP_MS);
}
