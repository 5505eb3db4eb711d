import type { FakePlatform } from '../../fakes/createFakePlatform';
import { pressButton, renderApp } from './renderApp';

/** Launches the app and opens the stored plan that has the default destination of buildPlan. */
export async function openPlanDetail(platform: FakePlatform) {
  const app = await renderApp(platform);
  await pressButton(/^Helvellyn/);
  return app;
}
