import type { Stage } from '../stage';
import {
  hasAltitude,
  isAltitudeNoisy,
  replaceAltitude,
  type Sample,
  type SampleWithAltitude,
} from './sample';

const GROUP_LENGTH_M = 15;

export type GroupingState = {
  /** Where the previous group ended; null before the first sample of a section. */
  startDistanceM: number | null;
  samples: SampleWithAltitude[];
};

export const createGroupingState = (): GroupingState => ({ startDistanceM: null, samples: [] });

/**
 * Averages noisy altitudes into one sample every 15 m, which widens the moving average that follows.
 * Precise altitudes, the ends of a section and the ends of a signal gap pass through unchanged.
 */
export function createGroupingStage(state: GroupingState, next: Stage<Sample>): Stage<Sample> {
  function emitGroup() {
    const samples = state.samples.splice(0);
    const middleSample = samples[Math.floor(samples.length / 2)];
    if (!middleSample) return;
    const altitudeSumM = samples.reduce((sumM, sample) => sumM + sample.altM, 0);
    next.push(replaceAltitude(middleSample, altitudeSumM / samples.length));
  }

  function emitGroupKeepingEnd() {
    const lastSample = state.samples.pop();
    if (!lastSample) return;
    emitGroup();
    next.push(lastSample);
  }

  return {
    push(sample) {
      if (state.startDistanceM !== null && isAltitudeNoisy(sample) && hasAltitude(sample) && !sample.isGap) {
        state.samples.push(sample);
        if (sample.distanceM - state.startDistanceM < GROUP_LENGTH_M) return;
        emitGroup();
      } else {
        emitGroupKeepingEnd();
        next.push(sample);
      }
      state.startDistanceM = sample.distanceM;
    },
    flush() {
      emitGroupKeepingEnd();
      state.startDistanceM = null;
      next.flush();
    },
  };
}
