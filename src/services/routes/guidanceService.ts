import { Mutex } from 'async-mutex';
import { advanceFollowedRoute, createFollowedRoute } from '../../domain/routes/followedRoute';
import { describeRouteOffset, OFF_ROUTE_TITLE } from '../../domain/routes/formatRoute';
import type { PlannedRoute } from '../../domain/routes/plannedRoute';
import { isFixUsable, type LocationFix } from '../../domain/track';
import { createRouteProgressStorage } from '../../storage/singleRecordStorage';
import { createGuidanceStore, type Guidance } from '../../store/guidanceStore';
import type { BaseDependencies } from '../baseDependencies';
import type { RecordingService } from '../recording/recordingService';
import type { SettingsService } from '../settingsService';
import type { RouteService } from './routeService';

type Dependencies = BaseDependencies & {
  recording: RecordingService;
  routes: RouteService;
  settings: SettingsService;
};

export const OFF_ROUTE_NOTIFICATION_ID = 'offRoute';

const isOffRoute = ({ progress }: Guidance) => progress.status === 'offRoute';

/** Follows the walk in progress along its plan's route, with or without a screen. */
export function createGuidanceService({ platform, records, recording, routes, settings }: Dependencies) {
  const { notifications } = platform;
  const store = createGuidanceStore();
  const storage = createRouteProgressStorage(records);
  const mutex = new Mutex();

  const cancelAlert = () => notifications.cancelNotification(OFF_ROUTE_NOTIFICATION_ID);

  /** Without readable progress for this walk and route, matching starts again from the next fix. */
  async function resumeRoute(walkId: string, plannedRoute: PlannedRoute) {
    const record = await storage.readRecord().catch(() => null);
    if (record?.walkId === walkId) {
      const followedRoute = createFollowedRoute(plannedRoute, record.rotationM);
      if (record.routeLengthM === followedRoute.index.lengthM) {
        return { ...followedRoute, progress: record.progress };
      }
    }
    return createFollowedRoute(plannedRoute);
  }

  /** Resolves to `current` for as long as the walk and its route stay the same. */
  async function loadGuidance(current: Guidance | null): Promise<Guidance | null> {
    const walk = recording.getCurrentWalk();
    if (!walk?.planId) return null;
    const { route } = await routes.loadRoute(walk.planId);
    if (!route) return null;
    if (current?.walkId === walk.id && current.plannedRoute === route) return current;
    return { ...(await resumeRoute(walk.id, route)), walkId: walk.id, plannedRoute: route };
  }

  async function synchronizeGuidance(): Promise<Guidance | null> {
    const previous = store.getState().guidance;
    const guidance = await loadGuidance(previous);
    store.setState({ guidance });
    // A record that fails to be removed is harmless, because it names its walk.
    if (previous && !guidance) await Promise.allSettled([cancelAlert(), storage.removeRecord()]);
    return guidance;
  }

  async function updateAlert(guidance: Guidance, fix: LocationFix): Promise<void> {
    if (!isOffRoute(guidance)) return cancelAlert();
    if (recording.getCurrentWalk()?.status !== 'recording') return;
    // A background start has loaded no settings.
    await settings.loadSettings();
    const offsetText = describeRouteOffset(guidance.index, fix, settings.getUnits());
    await notifications.scheduleNotification({
      id: OFF_ROUTE_NOTIFICATION_ID,
      channel: 'offRoute',
      title: OFF_ROUTE_TITLE,
      body: `${offsetText} A straight line back may cross crags.`,
      trigger: { type: 'immediate' },
    });
  }

  async function applyFixes(fixes: LocationFix[]): Promise<void> {
    const previous = await synchronizeGuidance();
    const lastFix = fixes.findLast(isFixUsable);
    if (!previous || !lastFix) return;
    const guidance = { ...previous, ...fixes.reduce(advanceFollowedRoute, previous) };
    const { walkId, index, rotationM, progress } = guidance;
    if (progress === previous.progress) return;

    store.setState({ guidance });
    // Both failures are ignored, because Tracking shows the status from the store.
    // In this order, process death can repeat an alert but not lose it.
    if (isOffRoute(guidance) !== isOffRoute(previous)) {
      await updateAlert(guidance, lastFix).catch(() => undefined);
    }
    const record = { walkId, routeLengthM: index.lengthM, rotationM, progress };
    await storage.writeRecord(record).catch(() => undefined);
  }

  const requestSynchronization = () => void mutex.runExclusive(synchronizeGuidance);
  routes.store.subscribe(requestSynchronization);
  recording.store.subscribe((state, previous) => {
    if (state.recording?.walk !== previous.recording?.walk) requestSynchronization();
  });
  recording.addFixListener((fixes) => mutex.runExclusive(() => applyFixes(fixes)));

  return { store };
}
