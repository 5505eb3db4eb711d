import type { Platform } from '../../../src/platform/platform';
import { createServices, type Services } from '../../../src/services/createServices';
import { loadStoredState, runStartupTasks } from '../../../src/services/startup';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { flushPromises } from '../flushPromises';

/** Starts a process as the system does to deliver a batch of fixes: with no screen and no launch work. */
export function startInBackground(platform: Platform): Services {
  const services = createServices(platform);
  platform.location.defineBackgroundTask(services.recording.recordFixes);
  return services;
}

/** Launches the app without screens. A second call on the same storage simulates process death. */
export async function launchServices(platform: Platform): Promise<Services> {
  const services = startInBackground(platform);
  await loadStoredState(services);
  await runStartupTasks(services);
  return services;
}

/** Moves an app that has no screens to the background and back, and waits for the work that this starts. */
export async function returnToForeground({ lifecycle }: FakePlatform): Promise<void> {
  lifecycle.setState('background');
  lifecycle.setState('active');
  await flushPromises();
}
