import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

async function openSettingsRow(app: AppDriver, rowName: string) {
  await app.pressButton('Settings');
  await app.pressButton(rowName);
}

export const scenes: Scenes = {
  settings: (app) => app.pressButton('Settings'),
  'settings-scrolled': async (app) => {
    await app.pressButton('Settings');
    await app.scrollToText('About');
  },
  'settings-privacy': (app) => openSettingsRow(app, 'What leaves this phone'),
  'settings-about': (app) => openSettingsRow(app, 'About'),
};
