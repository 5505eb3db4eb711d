import { Mutex } from 'async-mutex';
import type { LocationFix, RoutePoint } from '../../src/domain/track';
import type { DevContext } from '../menu/devControl';
import { FAIRFIELD_HORSESHOE } from '../samples/sampleRoutes';
import { convertWaypoint } from '../samples/simulateSampleWalk';

const TICK_INTERVAL_MS = 1000;

export const GOOD_ACCURACY_M = 6;
/** The initial position, where the sample walk starts. */
export const AMBLESIDE = convertWaypoint(FAIRFIELD_HORSESHOE.waypoints[0]!);

type Replay = { remainingFixes: LocationFix[]; cursorMs: number; sectionIndex: number | undefined };

/** Drives the fake location provider: one fix a second while standing still, or a recording at any speed. */
export function startGpsSimulator({ platform: { clock, location }, services: { recording } }: DevContext) {
  const mutex = new Mutex();
  let replay: Replay | null = null;

  const gps = {
    position: AMBLESIDE as RoutePoint,
    /** Null when there is no signal. */
    accuracyM: GOOD_ACCURACY_M as number | null,
    /** Seconds of the replay for each real second. At 0 the walker stands still. */
    replaySpeed: 0,

    hasReplay: () => replay !== null,

    /** Replaces the replay. An empty `fixes` ends it. */
    loadReplay(fixes: LocationFix[]): void {
      const [first] = fixes;
      replay = first
        ? { remainingFixes: [...fixes], cursorMs: first.timestampMs, sectionIndex: first.sectionIndex }
        : null;
    },

    /** Plays the next `durationMs` of the replay at once, and moves the clock on by as much. */
    skipAhead: (durationMs: number) => mutex.runExclusive(() => advanceReplay(durationMs, 0)),

    async reportPosition(ageMs = 0): Promise<void> {
      if (gps.accuracyM === null) return;
      const { lat, lon, altM } = gps.position;
      const timestampMs = clock.getNowMs() - ageMs;
      await location.deliverFixes([
        { lat, lon, altM, timestampMs, hAccM: gps.accuracyM, vAccM: 3, speedMps: 0 },
      ]);
    },
  };

  function handleTick(): Promise<void> {
    const isMoving = replay !== null && gps.replaySpeed > 0;
    return isMoving
      ? advanceReplay(gps.replaySpeed * TICK_INTERVAL_MS, TICK_INTERVAL_MS)
      : gps.reportPosition();
  }

  async function advanceReplay(durationMs: number, realElapsedMs: number): Promise<void> {
    const current = replay;
    if (!current) return;
    const cursorMs = Math.min(current.cursorMs + durationMs, current.remainingFixes.at(-1)!.timestampMs);
    clock.shiftNowMs(Math.max(0, cursorMs - current.cursorMs - realElapsedMs));
    current.cursorMs = cursorMs;

    const offsetMs = clock.getNowMs() - cursorMs;
    const dueCount = current.remainingFixes.findLastIndex(({ timestampMs }) => timestampMs <= cursorMs) + 1;
    const dueFixes = current.remainingFixes
      .splice(0, dueCount)
      .map((fix) => ({ ...fix, timestampMs: fix.timestampMs + offsetMs }));
    gps.position = dueFixes.at(-1) ?? gps.position;
    if (current.remainingFixes.length === 0) replay = null;
    await deliverSections(current, dueFixes);
  }

  /** A new section of a GPX file is where its walker paused and resumed. */
  async function deliverSections(current: Replay, fixes: LocationFix[]): Promise<void> {
    const hAccM = gps.accuracyM;
    if (hAccM === null) return;
    for (const sectionIndex of new Set(fixes.map((fix) => fix.sectionIndex))) {
      if (sectionIndex !== current.sectionIndex) await recording.pauseWalk().then(recording.resumeWalk);
      current.sectionIndex = sectionIndex;
      await location.deliverFixes(
        fixes.filter((fix) => fix.sectionIndex === sectionIndex).map((fix) => ({ ...fix, hAccM })),
      );
    }
  }

  // A reload resets the simulated clock and position, so a recovered walk supplies both.
  void recording.loadRecording().then(() => {
    const lastFix = recording.store.getState().recording?.bestFix;
    if (lastFix) {
      gps.position = lastFix;
      clock.setNowMs(Math.max(clock.getNowMs(), lastFix.timestampMs));
    }
    setInterval(() => void mutex.runExclusive(handleTick), TICK_INTERVAL_MS);
  });

  return gps;
}

export type GpsSimulator = ReturnType<typeof startGpsSimulator>;
