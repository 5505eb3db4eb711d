import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  settings: (app) => app.pressButton('Settings'),
};
