import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

async function pressSettingsRow(app: AppDriver, rowName: string) {
  await app.pressButton('Settings');
  await app.pressButton(rowName);
}

export const scenes: Scenes = {
  settings: (app) => app.pressButton('Settings'),
  'settings-scrolled': async (app) => {
    await app.pressButton('Settings');
    await app.scrollToText('About');
  },
  'settings-drink-reminder': async (app) => {
    await app.runDevAction('Subscription', 'Trial');
    await pressSettingsRow(app, 'Drink reminder');
    await app.waitForText('every 30 min');
  },
  'settings-notifications-denied': async (app) => {
    await app.runDevAction('Notification permission', 'Denied');
    await pressSettingsRow(app, 'Notifications');
    await app.scrollToText(/blocking notifications/);
  },
  'settings-privacy': (app) => pressSettingsRow(app, 'What leaves this phone'),
  'settings-about': (app) => pressSettingsRow(app, 'About'),
};
