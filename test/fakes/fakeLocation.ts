import type { LocationFix } from '../../src/domain/track/locationFix';
import { canWatchPosition, type FixBatchHandler, type LocationAccess } from '../../src/platform/location';
import { createEmitter } from './createEmitter';

export function createFakeLocation() {
  const foregroundFixes = createEmitter<LocationFix>();
  let handleFixes: FixBatchHandler | null = null;

  const location = {
    access: 'always' as LocationAccess,
    /** The most that the walker allows when prompted. */
    promptAnswer: 'always' as LocationAccess,
    promptCount: 0,
    settingsOpenCount: 0,
    areUpdatesRunning: false,

    getAccess: async () => location.access,
    async requestForegroundAccess() {
      if (location.access !== 'undetermined') return;
      location.promptCount += 1;
      location.access = location.promptAnswer === 'always' ? 'whileUsing' : location.promptAnswer;
    },
    async requestBackgroundAccess() {
      if (location.access !== 'whileUsing') return;
      location.promptCount += 1;
      if (location.promptAnswer === 'always') location.access = 'always';
    },
    async openLocationSettings() {
      location.settingsOpenCount += 1;
    },
    watchPosition: foregroundFixes.subscribe,
    defineBackgroundTask(handler: FixBatchHandler) {
      handleFixes = handler;
    },
    async startBackgroundUpdates() {
      if (!canWatchPosition(location.access)) throw new Error(`Cannot start with access ${location.access}`);
      location.areUpdatesRunning = true;
    },
    async stopBackgroundUpdates() {
      location.areUpdatesRunning = false;
    },

    getWatcherCount: foregroundFixes.getListenerCount,

    /** Gives the last of `fixes` to each watcher and, while updates run, all of them to the background task. */
    async deliverFixes(fixes: LocationFix[]): Promise<void> {
      const lastFix = fixes.at(-1);
      if (!lastFix || !canWatchPosition(location.access)) return;
      foregroundFixes.emit(lastFix);
      if (location.areUpdatesRunning) await handleFixes?.(fixes);
    },
  };
  return location;
}
