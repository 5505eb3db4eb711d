import { selectBestFix } from '../../domain/position/position';
import { analyzePoints, createFixProcessor, createLiveAnalyzer, type TrackPoint } from '../../domain/track';
import type { LocationFix } from '../../domain/track/locationFix';
import { selectDrawnRoute } from '../../domain/walks/selectDrawnRoute';
import { summarizeWalk } from '../../domain/walks/summarizeWalk';
import type { CurrentWalk, Mark, Walk } from '../../domain/walks/walk';
import type { RecordStorage } from '../../storage/recordStorage';
import { createCurrentWalkStorage } from '../../storage/singleRecordStorage';
import { createWalkContentStorage } from '../../storage/walkContentStorage';
import type { Recording } from '../../store/recordingStore';

/** What storage already holds of a walk in progress. */
export type StoredWalk = { walk: CurrentWalk; points: TrackPoint[]; marks: Mark[]; nextChunkIndex: number };

/** The track engine detects older cached fixes by the gap after them, without relying on the phone's clock. */
const CACHED_FIX_AGE_RANGE_MS = { min: 5000, max: 180_000 };

function isJustBeforeStart(fix: LocationFix, { startedAtMs }: CurrentWalk): boolean {
  const ageMs = startedAtMs - fix.timestampMs;
  return ageMs > CACHED_FIX_AGE_RANGE_MS.min && ageMs < CACHED_FIX_AGE_RANGE_MS.max;
}

/** Holds one walk in progress. Each change applies in memory at once and queues its write for `saveChanges`. */
export function createWalkRecorder(records: RecordStorage, storedWalk: StoredWalk) {
  const contentStorage = createWalkContentStorage(records);
  const currentWalkStorage = createCurrentWalkStorage(records);
  const points = [...storedWalk.points];
  const writePoints = contentStorage.createPointWriter(storedWalk.walk.id, {
    storedPointCount: points.length,
    nextChunkIndex: storedWalk.nextChunkIndex,
  });
  const fixProcessor = createFixProcessor(storedWalk.points);
  const analyzer = createLiveAnalyzer();
  analyzer.addPoints(storedWalk.points);

  /** Keyed by subject, so that a newer write replaces one that is still waiting. */
  const pendingWrites = new Map<string, () => Promise<void>>();
  const state: Recording = {
    walk: storedWalk.walk,
    track: analyzer.getSnapshot(),
    drawnRoute: analyzer.getSnapshot().route,
    marks: storedWalk.marks,
    bestFix: points.at(-1) ?? null,
    interruptedAtMs: null,
    hasUnsavedData: false,
  };

  function addPoints(newPoints: TrackPoint[]): void {
    if (newPoints.length === 0) return;
    for (const point of newPoints) points.push(point);
    analyzer.addPoints(newPoints);
    state.track = analyzer.getSnapshot();
    state.drawnRoute = selectDrawnRoute(state.drawnRoute, state.track.route);
    pendingWrites.set('points', () => writePoints(points));
  }

  function updateWalk(changes: Partial<CurrentWalk>): void {
    state.walk = { ...state.walk, ...changes };
    pendingWrites.set('walk', () => currentWalkStorage.writeRecord(state.walk));
  }

  function pauseWalk(): void {
    addPoints(fixProcessor.flush());
    updateWalk({ status: 'paused' });
  }

  const getLastRecordedAtMs = () => points.at(-1)?.timestampMs ?? state.walk.startedAtMs;

  return {
    getSnapshot: (): Recording => ({ ...state }),
    getLastRecordedAtMs,
    updateWalk,
    pauseWalk,

    pauseAfterInterruption(): void {
      pauseWalk();
      state.interruptedAtMs = getLastRecordedAtMs();
    },

    resumeWalk(): void {
      if (state.walk.status === 'recording') return;
      updateWalk({ status: 'recording', sectionIndex: state.walk.sectionIndex + 1 });
      state.interruptedAtMs = null;
    },

    addFixes(fixes: LocationFix[], nowMs: number): void {
      for (const fix of fixes) state.bestFix = selectBestFix(state.bestFix, fix, nowMs);
      const { status, sectionIndex } = state.walk;
      if (status === 'paused') return;
      const walkFixes =
        points.length > 0 ? fixes : fixes.filter((fix) => !isJustBeforeStart(fix, state.walk));
      addPoints(fixProcessor.addFixes(walkFixes.map((fix) => ({ ...fix, sectionIndex }))));
    },

    addMark(mark: Mark): void {
      state.marks = [...state.marks, mark];
      pendingWrites.set(mark.id, () => contentStorage.writeMark(mark));
    },

    removeMark(mark: Mark): void {
      state.marks = state.marks.filter(({ id }) => id !== mark.id);
      pendingWrites.set(mark.id, () => contentStorage.removeMark(mark));
    },

    /** Runs the queued writes in order. On a rejection the failed write and the later ones stay queued. */
    async saveChanges(): Promise<void> {
      try {
        for (const [subject, write] of pendingWrites) {
          await write();
          pendingWrites.delete(subject);
        }
      } finally {
        state.hasUnsavedData = pendingWrites.size > 0;
      }
    },

    /** The finished walk runs from its first point to its last, whenever Start and Finish were tapped. */
    buildSummary(): Walk {
      const { id, title, planId } = state.walk;
      const startedAtMs = points[0]?.timestampMs ?? state.walk.startedAtMs;
      return summarizeWalk(
        { id, title, planId, startedAtMs, endedAtMs: getLastRecordedAtMs() },
        analyzePoints(points),
      );
    },
  };
}

export type WalkRecorder = ReturnType<typeof createWalkRecorder>;
