import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { AppDriver } from './appDriver';

/** Maps the name of each screen state to the steps that reach it from a fresh install. */
export type Scenes = Record<string, (app: AppDriver) => Promise<unknown>>;

const SCENE_DIRECTORY = join(__dirname, '../scenes');

/** Returns the entries of the `scenes` export of every file in test/e2e/scenes/. */
export function loadScenes() {
  const requireModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    const { scenes }: { scenes: Scenes } = requireModule(join(SCENE_DIRECTORY, fileName));
    return Object.entries(scenes);
  });
}

/** Waits for sheets, and also for toasts and segmented controls, whose scripted animations signal no completion. */
export async function waitForTransitions(app: AppDriver): Promise<void> {
  await app.page.waitForTimeout(400);
  await app.waitForAnimations();
}
