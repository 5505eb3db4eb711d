import type { LocationFix } from '../locationFix';
import { createSink } from '../stage';
import type { TrackPoint } from '../trackTypes';
import { createAltitudeFilter } from './altitudeFilter';
import { createBinner } from './binner';
import { createClockCorrector } from './clockCorrector';
import { isFixUsable } from './fixValidity';
import { createJumpFilter } from './jumpFilter';

/** Turns raw fixes into the points to store, continuing after `storedPoints`. */
export function createFixProcessor(storedPoints: readonly TrackPoint[] = []) {
  const lastPoint = storedPoints.at(-1);
  const completedPoints: TrackPoint[] = [];
  const correctBatch = createClockCorrector(storedPoints);
  const sink = createSink<TrackPoint>((point) => completedPoints.push(point));
  const altitudeFilter = createAltitudeFilter(sink, lastPoint);
  const jumpFilter = createJumpFilter(altitudeFilter, lastPoint);
  const pipeline = createBinner(jumpFilter, lastPoint);

  return {
    /** Takes a batch in delivery order and returns the points that it completes. */
    addFixes(fixes: readonly LocationFix[]): TrackPoint[] {
      correctBatch(fixes.filter(isFixUsable)).forEach(pipeline.push);
      return completedPoints.splice(0);
    },
    /** Returns the points that are still buffered. Call it on a manual pause and at the finish. */
    flush(): TrackPoint[] {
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
