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
  const altitudeFilter = createAltitudeFilter(sink, lastPoint);
  const jumpFilter = createJumpFilter(altitudeFilter, lastPoint);
  const pipeline = createBinner(jumpFilter, lastPoint);

  function orderBatch(fixes: readonly LocationFix[]): LocationFix[] {
    // Overwriting a copy avoids the reallocations of an array that grows to a whole walk.
    const batch = fixes.slice();
    let fixCount = 0;
    let isSorted = true;
    let previousMs = -Infinity;
    for (let index = 0; index < fixes.length; index += 1) {
      const rawFix = fixes[index];
      const fix = rawFix && isFixUsable(rawFix) ? correctClock(rawFix) : null;
      if (!fix) continue;
      const { timestampMs } = fix;
      if (timestampMs < previousMs) isSorted = false;
      previousMs = timestampMs;
      batch[fixCount] = fix;
      fixCount += 1;
    }
    batch.length = fixCount;
    return isSorted ? batch : batch.sort((a, b) => a.timestampMs - b.timestampMs);
  }

  return {
    addFixes(fixes) {
      orderBatch(fixes).forEach(pipeline.push);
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
