import type { Scenes } from '../support/scenes';
import { startWalk, walkForTwoHours } from '../support/walkSteps';

export const scenes: Scenes = {
  'tracking-subscriber': async (app) => {
    await app.runDevAction('Subscription', 'Subscriber');
    await walkForTwoHours(app);
    await app.pressButton('Viewpoint');
    await app.runDevAction('Replay sample walk', 'First 2 hours');
    await app.page.clock.fastForward(7000);
    await app.waitForText(/Naismith/);
  },
  'tracking-marked': async (app) => {
    await walkForTwoHours(app);
    await app.pressButton('Gate');
    await app.waitForText('Gate marked');
  },
  'tracking-waiting': async (app) => {
    await app.runDevAction('GPS', 'No fix');
    await startWalk(app);
    await app.waitForText('Waiting for GPS…');
  },
  'tracking-paused': async (app) => {
    await walkForTwoHours(app);
    await app.pressButton('Pause');
    await app.waitForText('Resume');
  },
  'tracking-auto-paused-while-using': async (app) => {
    await walkForTwoHours(app);
    await app.runDevAction('Location access', 'While using');
    await app.runDevAction('Replay sample walk', 'Stand still');
    await app.page.clock.runFor(65_000);
    await app.waitForText('Auto-paused');
  },
  'tracking-signal-lost': async (app) => {
    await walkForTwoHours(app);
    await app.runDevAction('GPS', 'No fix');
    await app.runDevAction('Clock', '+10 min');
    await app.runDevAction('GPS', 'Old fix');
    await app.page.clock.fastForward(5000);
    await app.waitForText('No GPS signal');
  },
  'tracking-location-off': async (app) => {
    await walkForTwoHours(app);
    await app.runDevAction('Location access', 'Switched off');
    await app.waitForText('Not recording');
  },
  'tracking-storage-full': async (app) => {
    await startWalk(app);
    await app.runDevAction('Storage', 'Full');
    await app.runDevAction('Replay sample walk', 'At once');
    await app.waitForText('Your walk isn’t being saved');
  },
  'tracking-note': async (app) => {
    await walkForTwoHours(app);
    await app.pressButton('Note');
    await app.fillField('Your note', 'Ring ouzel on the wall');
  },
  'tracking-finish': async (app) => {
    await walkForTwoHours(app);
    await app.pressButton('Finish');
    await app.waitForText('Finish and save');
  },
  'tracking-discard': async (app) => {
    await startWalk(app);
    await app.pressButton('Finish');
    await app.waitForText('Discard walk');
  },
};
