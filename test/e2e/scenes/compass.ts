import type { AppDriver } from '../support/appDriver';
import { type Scenes, waitForTransitions } from '../support/scenes';

async function openCompass(app: AppDriver) {
  await app.runDevAction('Position', 'Scafell Pike');
  await app.pressButton('Compass');
  await app.waitForText('WSW · grid');
}

async function submitTarget(app: AppDriver, text: string) {
  await openCompass(app);
  await app.pressButton('Set a target');
  await waitForTransitions(app);
  await app.fillField('Bearing in degrees', text);
  await app.pressButton('Set target');
}

async function openPostcodeSheet(app: AppDriver) {
  await openCompass(app);
  await app.pressButton(/^Nearest postcode/);
}

function buildTargetScene(text: string, expectedText: string) {
  return async (app: AppDriver) => {
    await submitTarget(app, text);
    await app.waitForText(expectedText);
  };
}

function buildDevActionScene(controlLabel: string, actionLabel: string, expectedText: string | RegExp) {
  return async (app: AppDriver) => {
    await app.runDevAction(controlLabel, actionLabel);
    await app.pressButton('Compass');
    await app.waitForText(expectedText);
  };
}

function buildLookupScene(actionLabel: string, expectedText: string) {
  return async (app: AppDriver) => {
    await app.runDevAction('Postcode lookup', actionLabel);
    await openPostcodeSheet(app);
    await waitForTransitions(app);
    await app.pressButton('Send my position');
    await app.waitForText(expectedText);
  };
}

export const scenes: Scenes = {
  'compass-no-target': openCompass,
  'compass-turn': buildTargetScene('224', 'Turn left 23°'),
  'compass-on-bearing': buildTargetScene('250', 'On bearing'),
  'compass-target-invalid': buildTargetScene('400', 'Enter a whole number from 0 to 359.'),
  'compass-interference': buildDevActionScene('Compass sensor', 'Near a magnet', 'Magnetic interference'),
  'compass-no-sensor': buildDevActionScene('Compass sensor', 'Missing', 'This phone has no compass'),
  'compass-abroad': buildDevActionScene('Position', 'Paris', 'WSW · true'),
  'compass-denied': async (app) => {
    await app.runDevAction('GPS', 'No fix');
    await app.runDevAction('Location access', 'Denied');
    await app.pressButton('Compass');
    await app.waitForText('Location is off for Fellmark');
  },
  'compass-no-fix': buildDevActionScene('GPS', 'No fix', 'Waiting for GPS…'),
  'compass-old-fix': buildDevActionScene('GPS', 'Old fix', /^Old fix,/),
  'postcode-consent': async (app) => {
    await openPostcodeSheet(app);
    await app.waitForText('Send my position');
  },
  'postcode-offline': async (app) => {
    await app.runDevAction('Network', 'Offline');
    await openPostcodeSheet(app);
    await app.waitForText('Needs a connection.');
  },
  'postcode-pending': buildLookupScene('No response', 'Looking up…'),
  'postcode-found': buildLookupScene('Found', 'LA22 9AN'),
};
