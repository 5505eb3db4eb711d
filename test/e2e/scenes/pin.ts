import type { AppDriver } from '../support/appDriver';
import { enterPin, openPinSettings } from '../support/pinSteps';
import type { Scenes } from '../support/scenes';

const storePin = (app: AppDriver) => app.page.evaluate(() => fellmarkDev.services.pin.setPin('0427'));

async function openGate(app: AppDriver, wrongAttemptCount = 0) {
  await storePin(app);
  await app.runDevAction('App', 'Return after 5 min');
  for (let index = 0; index < wrongAttemptCount; index += 1) await enterPin(app, '9999');
}

export const scenes: Scenes = {
  'pin-settings-off': openPinSettings,
  'pin-settings-on': async (app) => {
    await storePin(app);
    await openPinSettings(app);
  },
  'pin-choose': async (app) => {
    await openPinSettings(app);
    await app.pressButton('Set a PIN');
  },
  'pin-gate-wrong': async (app) => {
    await openGate(app, 2);
    for (const digit of '042') await app.pressButton(digit);
  },
  'pin-gate-lockout': (app) => openGate(app, 5),
  'pin-gate-unreadable': async (app) => {
    await openGate(app);
    await app.runDevAction('Keychain', 'Unreadable');
    await app.page.evaluate(() => fellmarkDev.services.pin.loadPin());
  },
  'pin-gate-emergency': async (app) => {
    await openGate(app);
    await app.pressButton('Emergency, no PIN needed');
  },
};
