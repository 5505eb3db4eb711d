import { Mutex } from 'async-mutex';
import type { LocationFix } from '../../domain/track/locationFix';
import { createCurrentWalk, type CurrentWalk, type Mark, type Walk } from '../../domain/walks/walk';
import type { FixBatchHandler } from '../../platform/location';
import type { Platform } from '../../platform/platform';
import { removeCurrentWalk, writeCurrentWalk } from '../../storage/currentWalkStorage';
import type { RecordStorage } from '../../storage/recordStorage';
import { createRecordingStore } from '../../store/recordingStore';
import type { LocationAccessService } from '../locationAccessService';
import type { WalkService } from '../walkService';
import { recoverWalk } from './recoverWalk';
import { createWalkRecorder, type WalkRecorder } from './walkRecorder';

type Dependencies = {
  platform: Platform;
  records: RecordStorage;
  locationAccess: LocationAccessService;
  walks: WalkService;
};

type PlanDetails = Pick<CurrentWalk, 'planId' | 'title'>;

/** Records the walk in progress, with or without a screen. Its operations run one at a time. */
export function createRecordingService({ platform, records, locationAccess, walks }: Dependencies) {
  const { clock, cryptography, lifecycle, location } = platform;
  const store = createRecordingStore();
  const mutex = new Mutex();
  const fixListeners: FixBatchHandler[] = [];
  let currentRecorder: WalkRecorder | null = null;

  function publishRecorder(recorder: WalkRecorder | null): void {
    currentRecorder = recorder;
    store.setState({ status: 'ready', recording: recorder?.getSnapshot() ?? null });
  }

  /** Reads the stored walk unless already read, and resolves to whether its state is now known. */
  async function loadOnce(): Promise<boolean> {
    if (store.getState().status !== 'ready') {
      await recoverWalk({ platform, records, walks }).then(publishRecorder, () =>
        store.setState({ status: 'failed' }),
      );
    }
    return store.getState().status === 'ready';
  }

  async function startUpdates(): Promise<void> {
    await location.startBackgroundUpdates().then(
      () => store.setState({ haveUpdatesFailed: false }),
      () => store.setState({ haveUpdatesFailed: true }),
    );
  }

  /** Updates that fail to stop are stopped again when they next deliver a batch. */
  const stopUpdates = () => location.stopBackgroundUpdates().catch(() => undefined);

  /** Publishes the walk and writes what has changed. A failed write sets `hasUnsavedData` and stays queued. */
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

  /** Retries failed reads and writes, and makes location updates run exactly when there is a walk. */
  function refreshRecording(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!(await loadOnce())) return;
      if (!currentRecorder) return stopUpdates();
      await saveWalk(currentRecorder);
      await startUpdates();
    });
  }

  /** Holds the batches that arrive while the stored walk cannot be read. */
  const pendingBatches: LocationFix[][] = [];

  async function storeFixes(fixes: LocationFix[]): Promise<void> {
    pendingBatches.push(fixes);
    if (!(await loadOnce())) return;
    const batches = pendingBatches.splice(0);
    if (!currentRecorder) return stopUpdates();
    for (const batch of batches) currentRecorder.addFixes(batch, clock.getNowMs());
    await saveWalk(currentRecorder);
  }

  return {
    store,
    refreshRecording,
    loadRecording: () => mutex.runExclusive(loadOnce),

    /** Refreshes now, and whenever the system may have stopped updates or may newly allow them. */
    startMonitoring(): Promise<void> {
      lifecycle.subscribe((state) => state === 'active' && void refreshRecording());
      locationAccess.store.subscribe(() => void refreshRecording());
      return refreshRecording();
    },

    /** The background task's handler. Resolves once the batch is stored; never rejects for a storage failure. */
    async recordFixes(fixes: LocationFix[]): Promise<void> {
      await mutex.runExclusive(() => storeFixes(fixes));
      for (const listener of fixListeners) await listener(fixes);
    },

    /** The background task waits for `listener`, because the system may suspend the app once the task ends. */
    addFixListener: (listener: FixBatchHandler) => void fixListeners.push(listener),

    /** Does nothing while a walk is in progress. Rejects, starting nothing, when storage fails. */
    startWalk(planDetails?: PlanDetails): Promise<void> {
      return mutex.runExclusive(async () => {
        if (!(await loadOnce())) throw new Error('Cannot start a walk while the stored walk is unreadable');
        if (currentRecorder) return;
        const walk = { ...createCurrentWalk(cryptography.createUuid(), clock.getNowMs()), ...planDetails };
        await writeCurrentWalk(records, walk);
        pendingBatches.length = 0;
        publishRecorder(createWalkRecorder(records, { walk, points: [], marks: [], nextChunkIndex: 0 }));
        await startUpdates();
      });
    },

    linkPlan: (planDetails: PlanDetails) => changeWalk((recorder) => recorder.updateWalk(planDetails)),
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
        await removeCurrentWalk(records).catch(() => undefined);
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
