import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

/** Holds the monotonic clock at `timeMs`, so that a scene stays on one frame of the pattern. */
function setMonotonicTime(app: AppDriver, timeMs: number) {
  return app.page.evaluate((value) => {
    fellmarkDev.platform.clock.getMonotonicMs = () => value;
  }, timeMs);
}

async function showFirstFlash(app: AppDriver, torchAction: string) {
  await app.runDevAction('Torch', torchAction);
  await app.pressButton('Where am I');
  await setMonotonicTime(app, 0);
  await app.pressButton('Distress signal');
  await app.getByText('Flashing').waitFor();
}

async function advanceToCountdown(app: AppDriver) {
  await setMonotonicTime(app, 4000);
  await app.waitForText('Next flash in');
}

async function showCountdown(app: AppDriver, torchAction: string) {
  await showFirstFlash(app, torchAction);
  await advanceToCountdown(app);
}

export const scenes: Scenes = {
  distress: (app) => showCountdown(app, 'Working'),
  'distress-torch-flash': (app) => showFirstFlash(app, 'Working'),
  'distress-screen-flash': (app) => showFirstFlash(app, 'No torch'),
  'distress-no-torch': (app) => showCountdown(app, 'No torch'),
  'distress-camera-denied': (app) => showCountdown(app, 'Denied'),
  'distress-camera-not-asked-no-fix': async (app) => {
    await app.runDevAction('GPS', 'No fix');
    await showCountdown(app, 'Not asked');
  },
  'distress-screen-chosen-old-fix': async (app) => {
    await app.runDevAction('GPS', 'Old fix');
    await showFirstFlash(app, 'Working');
    await app.pressButton('Use screen');
    await advanceToCountdown(app);
  },
  'distress-paused': async (app) => {
    await showFirstFlash(app, 'Working');
    await app.runDevAction('App', 'Background');
    await app.waitForText('Paused');
  },
};
