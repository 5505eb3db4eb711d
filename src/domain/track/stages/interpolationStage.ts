import type { Stage } from '../stage';
import { hasAltitude, replaceAltitude, type Sample, type SampleWithAltitude } from './sample';
import { MIN_SEGMENT_LENGTH_M } from './segment';

type InterpolationState = {
  knownSample: SampleWithAltitude | null;
  /** Samples without altitude since `knownSample`. */
  pendingSamples: Sample[];
};

export const createInterpolationState = (): InterpolationState => ({ knownSample: null, pendingSamples: [] });

function interpolateAltitude(sample: Sample, from: SampleWithAltitude, to: SampleWithAltitude): Sample {
  const fraction = (sample.distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return replaceAltitude(sample, from.altM + fraction * (to.altM - from.altM));
}

/** Fills in a run of missing altitudes that is too short to be a segment. Longer runs stay null. */
export function createInterpolationStage(state: InterpolationState, next: Stage<Sample>): Stage<Sample> {
  function emitWithoutAltitude() {
    state.pendingSamples.splice(0).forEach(next.push);
    state.knownSample = null;
  }

  return {
    push(sample) {
      const { knownSample, pendingSamples } = state;
      if (hasAltitude(sample)) {
        if (knownSample && pendingSamples.length > 0) {
          for (const pending of pendingSamples.splice(0))
            next.push(interpolateAltitude(pending, knownSample, sample));
        }
        state.knownSample = sample;
        next.push(sample);
      } else {
        const runLengthM = sample.distanceM - (pendingSamples[0] ?? sample).distanceM;
        pendingSamples.push(sample);
        if (!knownSample || runLengthM >= MIN_SEGMENT_LENGTH_M) emitWithoutAltitude();
      }
    },
    flush() {
      emitWithoutAltitude();
      next.flush();
    },
  };
}
