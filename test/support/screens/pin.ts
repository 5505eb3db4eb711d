import type { FakePlatform } from '../../fakes/createFakePlatform';
import { WRONG_PIN } from '../services/pin';
import { pressButton, runAndFlush } from './renderApp';

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await pressButton(digit);
  await pressButton('Submit PIN');
}

export async function enterWrongPin(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) await enterPin(WRONG_PIN);
}

export async function returnFromBackground(platform: FakePlatform, durationMs: number): Promise<void> {
  await runAndFlush(() => platform.lifecycle.setState('background'));
  platform.clock.shiftNowMs(durationMs);
  await runAndFlush(() => platform.lifecycle.setState('active'));
}
