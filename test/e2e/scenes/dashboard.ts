import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';
import { walkForTwoHours } from '../support/walkSteps';

async function pressStartWithAccess(app: AppDriver, accessLabel: string) {
  await app.runDevAction('Location access', accessLabel);
  await app.pressButton('Start walk');
  await app.waitForText('Not now');
}

export const scenes: Scenes = {
  'dashboard-empty': (app) => app.waitForText('GPS ready'),
  'dashboard-first-launch': async (app) => {
    await app.runDevAction('Location access', 'Not asked');
    await app.waitForText('Measure your next climb');
  },
  'dashboard-last-walk': async (app) => {
    await app.runDevAction('Subscription', 'Subscriber');
    await app.runDevAction('Sample history', 'Load one walk');
    await app.waitForText('GPS ready');
  },
  'dashboard-live-walk': async (app) => {
    await app.runDevAction('Sample history', 'Load one walk');
    await walkForTwoHours(app);
    await app.pressButton('Minimise');
    await app.waitForText('Back to walk');
  },
  'dashboard-storage-problems': async (app) => {
    await app.page.evaluate(() => {
      fellmarkDev.services.walks.store.setState({ latestStatus: 'failed' });
      fellmarkDev.services.invalidRecords.setState({ keys: new Set(['settings']) });
    });
    await app.waitForText('Your walks couldn’t be loaded');
  },
  'dashboard-location-explanation': (app) => pressStartWithAccess(app, 'Not asked'),
  'dashboard-location-denied': (app) => pressStartWithAccess(app, 'Denied'),
};
