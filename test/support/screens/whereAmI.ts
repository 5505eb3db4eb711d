import type { LocationFix } from '../../../src/domain/track/locationFix';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { buildSummitFix } from '../fixtures/fixes';
import { pressButton, renderApp, runAndFlush } from './renderApp';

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
