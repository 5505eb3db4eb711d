import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';
import { openSampleWalk } from '../support/walkDetailSteps';
import { startWalk, walkForTwoHours } from '../support/walkSteps';

async function openPhotoMenu(app: AppDriver) {
  await app.runDevAction('Subscription', 'Subscriber');
  await walkForTwoHours(app);
  await app.pressButton('Photo');
  await app.waitForText('Add a photo');
}

async function takePhoto(app: AppDriver, devAction: [string, string], expectedText: string) {
  await openPhotoMenu(app);
  await app.runDevAction(...devAction);
  await app.pressButton('Take a photo');
  await app.waitForText(expectedText);
}

async function showPhotoSection(app: AppDriver, ...photoActions: string[]) {
  await app.runDevAction('Sample history', 'Load one walk');
  for (const actionLabel of photoActions) await app.runDevAction('Photos on the last walk', actionLabel);
  await openSampleWalk(app);
  await app.scrollToText('Photos');
}

async function openViewer(app: AppDriver, ...photoActions: string[]) {
  await showPhotoSection(app, 'Add 4', ...photoActions);
  await app.pressButton('Photo 3 of 4');
  await app.waitForText('3 of 4');
}

export const scenes: Scenes = {
  'photo-menu': openPhotoMenu,
  'photo-offer': async (app) => {
    await startWalk(app);
    await app.pressButton('Photo');
    await app.waitForText('Photos come with Fellmark Plus');
  },
  'photo-camera-denied': (app) =>
    takePhoto(app, ['Camera for photos', 'Denied'], 'The camera is off for Fellmark'),
  'photo-disk-full': (app) => takePhoto(app, ['Storage', 'Full'], 'Couldn’t save 1 photo'),
  'photo-grid': (app) => showPhotoSection(app, 'Add 4'),
  'photo-grid-overflow': (app) => showPhotoSection(app, 'Add 1', 'Remove files', 'Add 12'),
  'photo-viewer': (app) => openViewer(app),
  'photo-viewer-missing': (app) => openViewer(app, 'Remove files'),
};
