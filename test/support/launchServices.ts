import type { Platform } from '../../src/platform/platform';
import { createServices, type Services } from '../../src/services/createServices';
import { loadStoredState, runStartupTasks } from '../../src/services/startup';

/** Launches the app without screens. A second call on the same storage simulates process death. */
export async function launchServices(platform: Platform): Promise<Services> {
  const services = createServices(platform);
  platform.location.defineBackgroundTask(services.recording.recordFixes);
  await loadStoredState(services);
  await runStartupTasks(services);
  return services;
}
