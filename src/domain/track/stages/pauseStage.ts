import { calculateNaismithS } from '../naismith';
import type { Stage } from '../stage';
import { getAltitudeDifferenceM, getElapsedS, getStepLengthM } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import type { Step } from './motionStage';
import type { MovingPoint } from './sample';

const PAUSE_SPEED_MPS = 0.4;
const PAUSE_DELAY_S = 45;
const RESUME_SPEED_MPS = 0.8;
const RESUME_STEP_COUNT = 2;
/** A walker on steep ground never reaches RESUME_SPEED_MPS, so distance also ends a pause. */
const RESUME_DISTANCE_M = PAUSE_SPEED_MPS * PAUSE_DELAY_S;
/** The position of a stationary phone drifts by up to this much. */
const DRIFT_RADIUS_M = 8;
const MIN_WALKING_SPEED_MPS = 0.2;
/** Walking takes at most this multiple of Naismith's time, unless the walker has been slower lately. */
const MAX_NAISMITH_RATIO = 1.3;

export type PauseState = {
  isPaused: boolean;
  /** Cumulative, up to `anchor`. */
  movingS: number;
  /** The last point at which the walker was known to be moving. */
  anchor: TrackPoint | null;
  /** The last point after `anchor` that was within DRIFT_RADIUS_M of it. */
  departurePoint: TrackPoint | null;
  /** Steps since `anchor`: counted if the walker moves on in time, discarded if a pause begins. */
  pendingSteps: Step[];
  /** Consecutive steps above RESUME_SPEED_MPS. */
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

function isMoving({ speedMps, isSpeedReported }: Step, displacementM: number): boolean {
  return isSpeedReported
    ? speedMps >= PAUSE_SPEED_MPS || displacementM >= RESUME_DISTANCE_M
    : speedMps > RESUME_SPEED_MPS || displacementM > DRIFT_RADIUS_M;
}

/** Returns the longest time that walking `step` would take; the rest of a sparse interval hides a stop. */
function getMaxWalkingS({ from, point, peakSpeedMps }: Step, displacementM: number): number {
  const naismithS = calculateNaismithS(displacementM, getAltitudeDifferenceM(from, point));
  return Math.max(MAX_NAISMITH_RATIO * naismithS, displacementM / peakSpeedMps);
}

/** Estimates the time taken to walk `displacementM`, at the speed at which the walker left the stop. */
function estimateWalkingS(departurePoint: TrackPoint, step: Step, displacementM: number): number {
  const speedMps = getStepLengthM(departurePoint, step.point) / getElapsedS(departurePoint, step.point);
  const walkingS = displacementM / Math.max(speedMps, MIN_WALKING_SPEED_MPS);
  const isSparse = step.intervalS >= PAUSE_DELAY_S;
  return Math.round(isSparse ? Math.min(walkingS, getMaxWalkingS(step, displacementM)) : walkingS);
}

/** Passes on the points at which the walker was moving. A pause is back-dated to when the walker stopped. */
export function createPauseStage(state: PauseState, next: Stage<MovingPoint>): Stage<Step> {
  function emitStep({ point, isGap }: Step, stepM: number, walkingS: number) {
    state.isPaused = false;
    state.movingS += walkingS;
    state.anchor = point;
    state.departurePoint = null;
    next.push({ point, movingS: state.movingS, isGap, stepM });
  }

  function emitPendingSteps() {
    if (state.pendingSteps.length === 0) return;
    for (const step of state.pendingSteps) emitStep(step, step.lengthM, step.intervalS);
    state.pendingSteps = [];
  }

  function handleStepBeforeDelay(step: Step, displacementM: number) {
    if (isMoving(step, displacementM)) {
      emitPendingSteps();
      emitStep(step, step.lengthM, step.intervalS);
    } else {
      state.pendingSteps.push(step);
    }
  }

  function handleStepAfterDelay(step: Step, displacementM: number, anchor: TrackPoint) {
    state.pendingSteps = [];
    state.isPaused = displacementM < RESUME_DISTANCE_M && state.fastStepCount < RESUME_STEP_COUNT;
    if (state.isPaused) return;
    const elapsedS = getElapsedS(anchor, step.point);
    const walkingS = estimateWalkingS(state.departurePoint ?? anchor, step, displacementM);
    // What remains is too short for a pause if the walker was only slow.
    emitStep(step, displacementM, elapsedS - walkingS < PAUSE_DELAY_S ? elapsedS : walkingS);
  }

  return {
    push(step) {
      const { anchor } = state;
      const { point } = step;
      if (!anchor) return emitStep(step, 0, 0);
      const startsAtAnchor = step.from === anchor;
      const displacementM = startsAtAnchor ? step.lengthM : getStepLengthM(anchor, point);
      const elapsedS = startsAtAnchor ? step.intervalS : getElapsedS(anchor, point);
      state.fastStepCount = step.speedMps > RESUME_SPEED_MPS ? state.fastStepCount + 1 : 0;
      if (elapsedS < PAUSE_DELAY_S) handleStepBeforeDelay(step, displacementM);
      else handleStepAfterDelay(step, displacementM, anchor);
      if (state.anchor === anchor && displacementM <= DRIFT_RADIUS_M) state.departurePoint = point;
    },
    flush() {
      emitPendingSteps();
      Object.assign(state, createPauseState(), { movingS: state.movingS });
      next.flush();
    },
  };
}
