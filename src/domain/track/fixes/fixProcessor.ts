import type { LocationFix } from '../locationFix';
import { createSink } from '../stage';
import type { TrackPoint } from '../trackTypes';
import { createAltitudeFilter } from './altitudeFilter';
import { createBinner } from './binner';
import { createClockCorrector } from './clockCorrector';
import { isFixUsable } from './fixValidity';
import { createJumpFilter } from './jumpFilter';

export type FixProcessor = {
  /** Takes a batch in delivery order and returns the points that it completes. */
  addFixes: (fixes: readonly LocationFix[]) => TrackPoint[];
  /** Returns the points that are still buffered. Call it on a manual pause and at the finish. */
  flush: () => TrackPoint[];
};

/** Turns raw fixes into the points to store, continuing after `storedPoints`. */
export function createFixProcessor(storedPoints: readonly TrackPoint[] = []): FixProcessor {
  const lastPoint = storedPoints.at(-1);
  const completedPoints: TrackPoint[] = [];
  const correctClock = createClockCorrector(storedPoints);
  const sink = createSink<TrackPoint>((point) => completedPoints.push(point));
  const pipeline = createJumpFilter(
    createAltitudeFilter(createBinner(sink, storedPoints), lastPoint),
    lastPoint,
  );
  let latestMs = lastPoint?.timestampMs ?? -Infinity;
  let currentSectionIndex = lastPoint?.sectionIndex ?? 0;

  function orderBatch(fixes: readonly LocationFix[]): LocationFix[] {
    const batch: LocationFix[] = [];
    let isSorted = true;
    let previousMs = -Infinity;
    for (const rawFix of fixes) {
      const fix = isFixUsable(rawFix) ? correctClock(rawFix) : null;
      if (!fix) continue;
      if (fix.timestampMs < previousMs) isSorted = false;
      previousMs = fix.timestampMs;
      batch.push(fix);
    }
    return isSorted ? batch : batch.sort((a, b) => a.timestampMs - b.timestampMs);
  }

  function pushFix(fix: LocationFix) {
    const { timestampMs, sectionIndex = 0 } = fix;
    if (timestampMs <= latestMs) return;
    if (sectionIndex !== currentSectionIndex) pipeline.flush();
    latestMs = timestampMs;
    currentSectionIndex = sectionIndex;
    pipeline.push(fix);
  }

  return {
    addFixes(fixes) {
      orderBatch(fixes).forEach(pushFix);
      return completedPoints.splice(0);
    },
    flush() {
      pipeline.flush();
      return completedPoints.splice(0);
    },
  };
}

/** Returns the points to store for a whole recording. */
export function processFixes(fixes: readonly LocationFix[]): TrackPoint[] {
  const processor = createFixProcessor();
  return processor.addFixes(fixes).concat(processor.flush());
}
