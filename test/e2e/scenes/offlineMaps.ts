import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

type DevAction = [controlLabel: string, actionLabel: string];

async function openPlan(app: AppDriver, name = /^Helvellyn/) {
  await app.runDevAction('Sample plans', 'Three upcoming');
  await app.pressButton(name);
}

async function showText(app: AppDriver, text: string) {
  await app.waitForText(text);
  await app.scrollToText(text);
}

/** Runs the clock past both the download and its toast. */
async function saveMap(app: AppDriver) {
  await openPlan(app);
  await app.pressButton('Save map');
  await app.page.clock.runFor(9000);
}

async function openSavedMaps(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton('Saved maps');
}

function buildScene(devAction: DevAction, runSteps: (app: AppDriver) => Promise<void>, expectedText: string) {
  return async (app: AppDriver) => {
    await app.runDevAction(...devAction);
    await runSteps(app);
    await showText(app, expectedText);
  };
}

const showProgress = buildScene(['Map downloads', 'Stall at 60%'], saveMap, '60%');
const showList = buildScene(['Saved maps', 'Load four'], openSavedMaps, 'Space used');

export const scenes: Scenes = {
  'save-map-offer': async (app) => {
    await openPlan(app);
    await showText(app, 'Save map');
  },
  'save-map-no-pin': async (app) => {
    await openPlan(app, /^Catbells/);
    await showText(app, 'Add a pin or a route');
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
    await showText(app, 'Too large to save');
  },
  'save-map-progress': showProgress,
  'save-map-waiting': async (app) => {
    await showProgress(app);
    await app.runDevAction('Network', 'Offline');
    await showText(app, 'Waiting for a connection…');
  },
  'save-map-saved': async (app) => {
    await saveMap(app);
    await showText(app, 'Saved on this phone');
  },
  'save-map-outdated': async (app) => {
    await saveMap(app);
    await app.runDevAction('Saved maps', 'Move pins 10 km');
    await showText(app, 'Update map');
  },
  'save-map-interrupted': async (app) => {
    await showProgress(app);
    await app.reload();
    await app.pressButton(/^Helvellyn/);
    await showText(app, 'Finish saving');
  },
  'save-map-offline': buildScene(['Network', 'Offline'], saveMap, 'Needs a connection'),
  'save-map-failed': buildScene(['Map downloads', 'Error'], saveMap, 'The map wasn’t saved'),
  'save-map-loading': buildScene(['Map storage', 'Slow'], openPlan, 'Checking for a saved map…'),
  'save-map-unreadable': buildScene(['Map storage', 'Unreadable'], openPlan, 'Check again'),
  'save-map-no-token': buildScene(['Map storage', 'No token'], openPlan, 'No maps in this version'),
  'saved-maps-list': showList,
  'saved-maps-delete': async (app) => {
    await showList(app);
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
  'saved-maps-empty': buildScene(['Map storage', 'Working'], openSavedMaps, 'No saved maps yet'),
  'saved-maps-loading': buildScene(['Map storage', 'Slow'], openSavedMaps, 'Loading your saved maps…'),
  'saved-maps-unreadable': buildScene(['Map storage', 'Unreadable'], openSavedMaps, 'Try again'),
  'saved-maps-no-token': buildScene(['Map storage', 'No token'], openSavedMaps, 'No maps in this version'),
};
