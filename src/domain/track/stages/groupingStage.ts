import type { Stage } from '../stage';
import { hasAltitude, isAltitudeNoisy, type Sample, type SampleWithAltitude } from './sample';

const NOISY_GROUP_LENGTH_M = 17.6;
const LEVEL_GROUP_LENGTH_M = 12;

/** The ground is level while the altitude stays this close to its mean over the last MEAN_LENGTH_M. */
const LEVEL_RANGE_M = 1.5;
const MEAN_LENGTH_M = 100;

type GroupingState = {
  /** null at the start of a section and after a sample without altitude. */
  previousSample: SampleWithAltitude | null;
  /** An exponential moving average over distance. */
  meanAltM: number;
  /** Where the previous group ended. */
  startDistanceM: number;
  samples: SampleWithAltitude[];
};

export const createGroupingState = (): GroupingState => ({
  previousSample: null,
  meanAltM: 0,
  startDistanceM: 0,
  samples: [],
});

/**
 * Averages neighbouring samples into one, which widens the moving average that follows. It does so where
 * altitudes are noisy, and on level ground, where there is no summit to flatten. The ends of a section
 * and of a long step pass through unchanged.
 */
export function createGroupingStage(state: GroupingState, next: Stage<Sample>): Stage<Sample> {
  function emitGroup() {
    const { samples } = state;
    const middleSample = samples[Math.floor(samples.length / 2)];
    if (!middleSample) return;
    const { point, movingS, isGap } = middleSample;
    const distanceM = samples.reduce((sumM, sample) => sumM + sample.distanceM, 0) / samples.length;
    const altM = samples.reduce((sumM, sample) => sumM + sample.altM, 0) / samples.length;
    state.samples = [];
    next.push({ point, movingS, isGap, distanceM, altM });
  }

  function emitGroupKeepingEnd() {
    const lastSample = state.samples.pop();
    if (!lastSample) return;
    emitGroup();
    next.push(lastSample);
  }

  function emitUngrouped(sample: Sample) {
    if (state.samples.length > 0) emitGroupKeepingEnd();
    state.startDistanceM = sample.distanceM;
    next.push(sample);
  }

  function groupSample(sample: SampleWithAltitude, previousDistanceM: number) {
    const stepM = sample.distanceM - previousDistanceM;
    const weight = stepM < MEAN_LENGTH_M ? stepM / MEAN_LENGTH_M : 1;
    const deviationM = (sample.altM - state.meanAltM) * (1 - weight);
    state.meanAltM = sample.altM - deviationM;
    const levelLengthM = Math.abs(deviationM) < LEVEL_RANGE_M ? LEVEL_GROUP_LENGTH_M : 0;
    const groupLengthM = isAltitudeNoisy(sample) ? NOISY_GROUP_LENGTH_M : levelLengthM;
    if (stepM >= groupLengthM) return emitUngrouped(sample);
    // A full group waits for the next sample, because its last one may turn out to end the section.
    if (previousDistanceM - state.startDistanceM >= groupLengthM) {
      emitGroup();
      state.startDistanceM = previousDistanceM;
    }
    state.samples.push(sample);
  }

  return {
    push(sample) {
      const { previousSample } = state;
      const currentSample = hasAltitude(sample) ? sample : null;
      state.previousSample = currentSample;
      if (previousSample && currentSample) return groupSample(currentSample, previousSample.distanceM);
      if (currentSample) state.meanAltM = currentSample.altM;
      emitUngrouped(sample);
    },
    flush() {
      emitGroupKeepingEnd();
      state.previousSample = null;
      next.flush();
    },
  };
}
