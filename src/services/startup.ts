import { waitUntilActive } from '../platform/appLifecycle';
import type { Services } from './createServices';

/** Loads what the first screen needs, once the app is active. Each service records its own failure. */
export async function loadStoredState(services: Services): Promise<void> {
  await waitUntilActive(services.platform.lifecycle);
  await Promise.all([
    services.settings.loadSettings(),
    services.pin.loadPin(),
    services.recording.loadRecording(),
    services.plans.loadPlans(),
    services.walks.loadLatestWalk(),
    services.account.loadAccount(),
    services.entitlement.loadEntitlements(),
    services.locationAccess.refreshAccess(),
  ]);
}

/** Android mounts App again, with the same services, whenever it recreates the activity. */
const monitoredServices = new WeakSet<Services>();

/** Starts the subscriptions, which last as long as the process. */
async function startMonitoringOnce(services: Services): Promise<void> {
  if (monitoredServices.has(services)) return;
  monitoredServices.add(services);
  services.pin.startMonitoring();
  services.entitlement.startMonitoring();
  await Promise.allSettled([
    services.recording.startMonitoring(),
    services.plans.startMonitoring(),
    services.reminders.startMonitoring(),
    services.purchases.startMonitoring(),
    services.account.startMonitoring(),
  ]);
}

/** Runs the launch work that follows loadStoredState. A task that fails does not stop the others. */
export async function runStartupTasks(services: Services): Promise<void> {
  await Promise.allSettled([
    startMonitoringOnce(services),
    services.backup.removeStaleExport(),
    services.photos.recoverPendingPhotos(),
  ]);
}
