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

/** Runs the launch work that follows loadStoredState. A task that fails does not stop the others. */
export async function runStartupTasks(services: Services): Promise<void> {
  services.pin.startAutoLock();
  services.entitlement.startExpiryChecks();
  await Promise.allSettled([
    services.recording.startMonitoring(),
    services.backup.removeStaleExport(),
    services.photos.recoverPendingPhotos(),
    services.plans.startMonitoring(),
    services.reminders.startReconciliation(),
    services.purchases.startSynchronization(),
    services.account.startSynchronization(),
  ]);
}
