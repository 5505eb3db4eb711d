import type { Stage } from '../stage';
import { getStepLengthM } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import type { MovingPoint, Sample } from './sample';

export const MIN_STEP_M = 3;

type DistanceState = {
  distanceM: number;
  countedPoint: TrackPoint | null;
  /** The latest input, if it was under MIN_STEP_M from `countedPoint`. */
  skippedInput: MovingPoint | null;
};

export const createDistanceState = (): DistanceState => ({
  distanceM: 0,
  countedPoint: null,
  skippedInput: null,
});

/** Adds up steps of at least 3 m, each measured from the last point that was counted. */
export function createDistanceStage(state: DistanceState, next: Stage<Sample>): Stage<MovingPoint> {
  function emitSample({ point, movingS, isGap }: MovingPoint) {
    state.countedPoint = point;
    state.skippedInput = null;
    next.push({ point, movingS, isGap, distanceM: state.distanceM, altM: point.altM });
  }

  return {
    push(input) {
      if (!state.countedPoint) return emitSample(input);
      const stepM = state.skippedInput ? getStepLengthM(state.countedPoint, input.point) : input.stepM;
      if (stepM < MIN_STEP_M) {
        state.skippedInput = input;
      } else {
        state.distanceM += stepM;
        emitSample(input);
      }
    },
    flush() {
      // A remainder under MIN_STEP_M adds no distance or altitude, but its moving time has to reach the bands.
      const { countedPoint, skippedInput } = state;
      if (countedPoint && skippedInput) emitSample({ ...skippedInput, point: countedPoint });
      state.countedPoint = null;
      next.flush();
    },
  };
}
