import type { AppDriver } from './appDriver';

export async function enterPin(app: AppDriver, pin: string): Promise<void> {
  for (const digit of pin) await app.pressButton(digit);
  await app.pressButton('Submit PIN');
}

export async function openPinSettings(app: AppDriver): Promise<void> {
  await app.pressButton('Settings');
  await app.pressButton(/^PIN lock/);
}

/** Sets `pin` from the Dashboard, and ends on Settings. */
export async function setPin(app: AppDriver, pin: string): Promise<void> {
  await openPinSettings(app);
  await app.pressButton('Set a PIN');
  await enterPin(app, pin);
  await enterPin(app, pin);
  await app.waitForText('Your PIN is set.');
}
