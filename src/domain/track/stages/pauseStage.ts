import type { Stage } from '../stage';
import { getElapsedS, getStepLengthM } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import type { Step } from './motionStage';
import { hasLeftStop, isAboveResumeSpeed, isMoving, isWithinDrift, PAUSE_DELAY_S } from './movement';
import type { MovingPoint } from './sample';
import { getWalkingS, MIN_WALKING_SPEED_MPS } from './walkingTime';

const RESUME_STEP_COUNT = 2;

type PauseState = {
  isPaused: boolean;
  /** Cumulative, up to `anchor`. */
  movingS: number;
  /** The last point at which the walker was known to be moving. */
  anchor: TrackPoint | null;
  /** The point after `anchor` from which the speed of leaving a stop is measured. */
  departurePoint: TrackPoint | null;
  /** Steps since `anchor`: counted if the walker moves on in time or the section ends, otherwise discarded. */
  pendingSteps: Step[];
  /** Consecutive steps above the resume speed since `anchor`. */
  fastStepCount: number;
};

export const createPauseState = (): PauseState => ({
  isPaused: false,
  movingS: 0,
  anchor: null,
  departurePoint: null,
  pendingSteps: [],
  fastStepCount: 0,
});

/** Passes on the points at which the walker was moving. A pause is back-dated to when the walker stopped. */
export function createPauseStage(state: PauseState, next: Stage<MovingPoint>): Stage<Step> {
  function emitStep({ point, isGap }: Step, stepM: number, walkingS: number) {
    state.movingS += walkingS;
    state.anchor = point;
    state.departurePoint = null;
    next.push({ point, movingS: state.movingS, isGap, stepM });
  }

  function emitPendingSteps() {
    for (const step of state.pendingSteps) emitStep(step, step.lengthM, step.intervalS);
    state.pendingSteps = [];
  }

  function resumeWalk(anchor: TrackPoint, step: Step, displacementM: number) {
    state.isPaused = false;
    state.fastStepCount = 0;
    emitStep(step, displacementM, getWalkingS(anchor, state.departurePoint ?? anchor, step));
  }

  function updateDeparturePoint({ point, intervalS }: Step, displacementM: number) {
    // Some devices deliver no fixes during a stop, so a speed measured across a long interval is too low.
    if (intervalS >= PAUSE_DELAY_S || isWithinDrift(point, displacementM)) state.departurePoint = point;
  }

  function handleStepAfterDelay(anchor: TrackPoint, step: Step, displacementM: number, elapsedS: number) {
    state.pendingSteps = [];
    state.fastStepCount = isAboveResumeSpeed(step) ? state.fastStepCount + 1 : 0;
    if (state.fastStepCount >= RESUME_STEP_COUNT || hasLeftStop(anchor, step.point, displacementM))
      return resumeWalk(anchor, step, displacementM);

    state.isPaused = true;
    updateDeparturePoint(step, displacementM);
    const isWalkingSlowly =
      displacementM >= MIN_WALKING_SPEED_MPS * elapsedS && !isWithinDrift(step.point, displacementM);
    if (isWalkingSlowly) state.pendingSteps = [{ ...step, lengthM: displacementM, intervalS: elapsedS }];
  }

  return {
    push(step) {
      const { anchor } = state;
      const { point, lengthM, intervalS } = step;
      if (!anchor) return emitStep(step, 0, 0);
      const startsAtAnchor = step.from === anchor;
      const displacementM = startsAtAnchor ? lengthM : getStepLengthM(anchor, point);
      const elapsedS = startsAtAnchor ? intervalS : getElapsedS(anchor, point);
      if (elapsedS >= PAUSE_DELAY_S) {
        handleStepAfterDelay(anchor, step, displacementM, elapsedS);
      } else if (isMoving(anchor, step, displacementM)) {
        if (!startsAtAnchor) emitPendingSteps();
        emitStep(step, lengthM, intervalS);
      } else {
        state.pendingSteps.push(step);
        updateDeparturePoint(step, displacementM);
      }
    },
    flush() {
      emitPendingSteps();
      Object.assign(state, createPauseState(), { movingS: state.movingS });
      next.flush();
    },
  };
}
