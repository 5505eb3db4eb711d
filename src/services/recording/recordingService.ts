import { Mutex } from 'async-mutex';
import type { LocationFix } from '../../domain/track/locationFix';
import { createCurrentWalk, type CurrentWalk, type Mark, type Walk } from '../../domain/walks/walk';
import { subscribeToActivation } from '../../platform/appLifecycle';
import type { FixBatchHandler } from '../../platform/location';
import { createCurrentWalkStorage } from '../../storage/singleRecordStorage';
import { createRecordingStore } from '../../store/recordingStore';
import type { BaseDependencies } from '../baseDependencies';
import type { LocationAccessService } from '../locationAccessService';
import type { WalkService } from '../walkService';
import { recoverWalk } from './recoverWalk';
import { createWalkRecorder, type WalkRecorder } from './walkRecorder';

type Dependencies = BaseDependencies & { locationAccess: LocationAccessService; walks: WalkService };

type PlanLink = Pick<CurrentWalk, 'planId' | 'title'>;

/** Records the walk in progress, with or without a screen. Its operations run one at a time. */
export function createRecordingService(dependencies: Dependencies) {
  const { platform, records, locationAccess, walks } = dependencies;
  const { clock, cryptography, lifecycle, location } = platform;
  const store = createRecordingStore();
  const currentWalkStorage = createCurrentWalkStorage(records);
  const mutex = new Mutex();
  const fixListeners: FixBatchHandler[] = [];
  /** Holds the batches that arrive while the stored walk cannot be read. */
  const pendingBatches: LocationFix[][] = [];
  let currentRecorder: WalkRecorder | null = null;

  function publishRecorder(recorder: WalkRecorder | null): void {
    currentRecorder = recorder;
    store.setState({ status: 'ready', recording: recorder?.getSnapshot() ?? null });
  }

  /** Reads the stored walk unless already read, and resolves to whether its state is now known. */
  async function recoverWalkOnce(): Promise<boolean> {
    try {
      if (store.getState().status !== 'ready') publishRecorder(await recoverWalk(dependencies));
      return true;
    } catch {
      store.setState({ status: 'failed' });
      return false;
    }
  }

  async function startUpdates(): Promise<void> {
    await location.startBackgroundUpdates().then(
      () => store.setState({ haveUpdatesFailed: false }),
      () => store.setState({ haveUpdatesFailed: true }),
    );
  }

  /** Updates that fail to stop are stopped again when they next deliver a batch. */
  const stopUpdates = () => location.stopBackgroundUpdates().catch(() => undefined);

  /** Writes what has changed and publishes the walk. A failed write sets `hasUnsavedData` and stays queued. */
  async function saveWalk(recorder: WalkRecorder): Promise<void> {
    await recorder.saveChanges().catch(() => undefined);
    publishRecorder(recorder);
  }

  function changeWalk(change: (recorder: WalkRecorder) => void): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!currentRecorder) return;
      change(currentRecorder);
      await saveWalk(currentRecorder);
    });
  }

  /** Adds the pending batches to the walk and saves it. With no walk, drops them and stops updates. */
  async function storePendingBatches(): Promise<void> {
    if (!(await recoverWalkOnce())) return;
    const batches = pendingBatches.splice(0);
    if (!currentRecorder) return stopUpdates();
    for (const batch of batches) currentRecorder.addFixes(batch, clock.getNowMs());
    await saveWalk(currentRecorder);
  }

  /** Retries failed reads and writes, and makes location updates run exactly when there is a walk. */
  function refreshRecording(): Promise<void> {
    return mutex.runExclusive(async () => {
      await storePendingBatches();
      if (currentRecorder) await startUpdates();
    });
  }

  return {
    store,
    getCurrentWalk: () => store.getState().recording?.walk,
    refreshRecording,
    loadRecording: () => mutex.runExclusive(recoverWalkOnce),

    /** Refreshes now, and whenever the system may have stopped updates or may newly allow them. */
    startMonitoring(): Promise<void> {
      subscribeToActivation(lifecycle, () => void refreshRecording());
      locationAccess.store.subscribe(() => void refreshRecording());
      return refreshRecording();
    },

    /** The background task's handler. Resolves once the batch is stored; never rejects for a storage failure. */
    async recordFixes(fixes: LocationFix[]): Promise<void> {
      await mutex.runExclusive(() => {
        pendingBatches.push(fixes);
        return storePendingBatches();
      });
      for (const listener of fixListeners) await listener(fixes);
    },

    /** The background task waits for `listener`, because the system may suspend the app once the task ends. */
    addFixListener(listener: FixBatchHandler): void {
      fixListeners.push(listener);
    },

    /** Does nothing while a walk is in progress. Rejects, starting nothing, when storage fails. */
    startWalk(planLink?: PlanLink): Promise<void> {
      return mutex.runExclusive(async () => {
        if (!(await recoverWalkOnce())) {
          throw new Error('Cannot start a walk while the stored walk is unreadable');
        }
        if (currentRecorder) return;
        const walk = { ...createCurrentWalk(cryptography.createUuid(), clock.getNowMs()), ...planLink };
        await currentWalkStorage.writeRecord(walk);
        pendingBatches.length = 0;
        publishRecorder(createWalkRecorder(records, { walk, points: [], marks: [], nextChunkIndex: 0 }));
        await startUpdates();
      });
    },

    linkPlan: (planLink: PlanLink) => changeWalk((recorder) => recorder.updateWalk(planLink)),
    pauseWalk: () => changeWalk((recorder) => recorder.pauseWalk()),
    // A Finish that failed leaves the walk paused with updates stopped.
    resumeWalk: () => changeWalk((recorder) => recorder.resumeWalk()).then(refreshRecording),
    addMark: (mark: Mark) => changeWalk((recorder) => recorder.addMark(mark)),
    removeMark: (mark: Mark) => changeWalk((recorder) => recorder.removeMark(mark)),

    /** Resolves to the saved walk, or null if none was in progress. Rejects, leaving it paused, if unsaved. */
    finishWalk(): Promise<Walk | null> {
      return mutex.runExclusive(async () => {
        const recorder = currentRecorder;
        if (!recorder) return null;
        await stopUpdates();
        recorder.pauseWalk();
        await recorder.saveChanges().finally(() => publishRecorder(recorder));
        const walk = recorder.buildSummary();
        await walks.addRecordedWalk(walk);
        // The walk is saved by now, and recovery removes a record that is left behind.
        await currentWalkStorage.removeRecord().catch(() => undefined);
        publishRecorder(null);
        return walk;
      });
    },

    /** Ends the walk in progress and removes all of its records. */
    discardWalk(): Promise<void> {
      return mutex.runExclusive(async () => {
        const walkId = currentRecorder?.getSnapshot().walk.id;
        if (walkId === undefined) return;
        await walks.deleteCurrentWalk(walkId);
        publishRecorder(null);
        await stopUpdates();
      });
    },
  };
}

export type RecordingService = ReturnType<typeof createRecordingService>;
