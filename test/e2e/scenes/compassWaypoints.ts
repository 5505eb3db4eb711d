import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';
import { walkForTwoHours } from '../support/walkSteps';

async function openTargetSheet(app: AppDriver) {
  await app.pressButton('Compass');
  await app.pressButton('Set a target');
}

async function openWaypointList(app: AppDriver) {
  await walkForTwoHours(app);
  await app.pressButton('Gate');
  await app.runDevAction('Replay sample walk', 'First 2 hours');
  await app.pressButton('Summit');
  await app.runDevAction('Sample plans', 'Today');
  await app.page.clock.fastForward(7000);
  await app.pressButton(/^SOS/);
  await openTargetSheet(app);
  await app.waitForText('Start of the walk');
}

async function submitGridReference(app: AppDriver, text: string) {
  await openTargetSheet(app);
  await app.pressButton('Grid ref');
  await app.fillField('Grid reference or degrees', text);
  await app.pressButton('Set target');
}

async function selectPlanPin(app: AppDriver) {
  await app.runDevAction('Sample plans', 'Today');
  await openTargetSheet(app);
  await app.pressButton(/Plan’s pin/);
  await app.waitForText('to go');
}

async function lockWithPlanPin(app: AppDriver) {
  await selectPlanPin(app);
  await app.page.evaluate(() => fellmarkDev.services.pin.setPin('0427'));
  await app.runDevAction('App', 'Return after 5 min');
  await app.pressButton('Emergency, no PIN needed');
  await app.pressButton('Compass');
  await app.waitForText('Your target');
}

function buildNearbyScene(gpsLabel: string, distanceLabel: string, expectedText: string) {
  return async (app: AppDriver) => {
    await app.runDevAction('GPS', gpsLabel);
    await app.pressButton('Compass');
    await app.waitForText('WSW · grid');
    await app.runDevAction('Compass target', distanceLabel);
    await app.waitForText(expectedText);
  };
}

export const scenes: Scenes = {
  'waypoint-list': openWaypointList,
  'waypoint-list-empty': async (app) => {
    await openTargetSheet(app);
    await app.pressButton('Place');
    await app.waitForText('No places yet');
  },
  'waypoint-plan': selectPlanPin,
  'waypoint-plan-locked': lockWithPlanPin,
  'waypoint-invalid': async (app) => {
    await submitGridReference(app, 'NY 215 07');
    await app.waitForText(/This one has 5/);
  },
  'waypoint-arrived': buildNearbyScene('Good fix', '5 m away', 'You’ve arrived'),
  'waypoint-poor-fix': buildNearbyScene('Poor fix', '60 m away', 'Too close for this GPS signal'),
};
