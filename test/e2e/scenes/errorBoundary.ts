import type { Scenes } from '../support/scenes';

/** Runs in the page. Makes About throw while it renders. */
function simulateRenderError(): void {
  // React logs each error that a boundary catches, and a logged error fails the scene.
  console.error = () => undefined;
  Object.defineProperty(fellmarkDev.platform.device, 'appVersion', {
    get() {
      throw new Error('Simulated failure to read device.appVersion');
    },
  });
}

export const scenes: Scenes = {
  'error-boundary': async (app) => {
    await app.pressButton('Settings');
    await app.page.evaluate(() => fellmarkDev.services.recording.startWalk());
    await app.page.evaluate(simulateRenderError);
    await app.pressButton('About');
    await app.waitForText('Open your walk');
  },
};
