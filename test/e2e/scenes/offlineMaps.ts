import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

type DevAction = [controlLabel: string, actionLabel: string];

async function openPlan(app: AppDriver, name = /^Helvellyn/) {
  await app.runDevAction('Sample plans', 'Three upcoming');
  await app.pressButton(name);
}

/** Advances the clock past both the download and its toast. */
async function saveMap(app: AppDriver) {
  await openPlan(app);
  await app.pressButton('Save map');
  await app.page.clock.runFor(9000);
}

async function openSavedMaps(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton('Saved maps');
}

function createScene(
  devAction: DevAction,
  runSteps: (app: AppDriver) => Promise<void>,
  expectedText: string,
) {
  return async (app: AppDriver) => {
    await app.runDevAction(...devAction);
    await runSteps(app);
    await app.scrollToText(expectedText);
  };
}

const showProgress = createScene(['Map downloads', 'Stall at 60%'], saveMap, '60%');
const showSavedMaps = createScene(['Saved maps', 'Load four'], openSavedMaps, 'Space used');

export const scenes: Scenes = {
  'save-map-offer': async (app) => {
    await openPlan(app);
    await app.scrollToText('Save map');
  },
  'save-map-no-pin': async (app) => {
    await openPlan(app, /^Catbells/);
    await app.scrollToText('Add a pin or a route');
  },
  'save-map-too-large': async (app) => {
    await openPlan(app);
    await app.page.evaluate(() =>
      fellmarkDev.services.routes.saveRoute('sample-helvellyn', {
        name: 'St Bees to Shap',
        points: [
          [54.49, -3.61, 10],
          [54.53, -2.68, 250],
        ],
      }),
    );
    await app.scrollToText('Too large to save');
  },
  'save-map-progress': showProgress,
  'save-map-waiting': async (app) => {
    await showProgress(app);
    await app.runDevAction('Network', 'Offline');
    await app.scrollToText('Waiting for a connection…');
  },
  'save-map-saved': async (app) => {
    await saveMap(app);
    await app.scrollToText('Saved on this phone');
  },
  'save-map-interrupted': async (app) => {
    await showProgress(app);
    await app.reload();
    await app.pressButton(/^Helvellyn/);
    await app.scrollToText('Finish saving');
  },
  'save-map-loading': createScene(['Map storage', 'Slow'], openPlan, 'Checking for a saved map…'),
  'saved-maps-list': showSavedMaps,
  'saved-maps-delete': async (app) => {
    await showSavedMaps(app);
    await app.pressButton('Delete the map of Catbells');
    await app.waitForText('Keep map');
  },
  'saved-maps-downloading': async (app) => {
    await app.runDevAction('Saved maps', 'Load four');
    await showProgress(app);
    await app.pressButton('Back');
    await openSavedMaps(app);
    await app.waitForText('Saving now');
  },
  'saved-maps-empty': createScene(['Map storage', 'Working'], openSavedMaps, 'No saved maps yet'),
  'saved-maps-unreadable': createScene(['Map storage', 'Unreadable'], openSavedMaps, 'Try again'),
};
