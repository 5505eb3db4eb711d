import type { FakePlatform } from '../../fakes/createFakePlatform';
import { advanceTime, pressButton } from './renderApp';
import { openWhereAmI } from './whereAmI';

const TIME_STEP_MS = 200;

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
