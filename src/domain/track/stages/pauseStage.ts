import { getDistanceM } from '../../geo/distance';
import type { Stage } from '../stage';
import type { TrackPoint } from '../trackTypes';
import type { MovingPoint } from './sample';

const PAUSE_SPEED_MPS = 0.4;
const PAUSE_DELAY_S = 45;
const RESUME_SPEED_MPS = 0.8;
/** A walker on steep ground never reaches RESUME_SPEED_MPS, so distance also ends a pause. */
const RESUME_DISTANCE_M = PAUSE_SPEED_MPS * PAUSE_DELAY_S;
/** The position of a stationary phone drifts by up to this much. */
const DRIFT_RADIUS_M = 8;
const MIN_WALKING_SPEED_MPS = 0.2;

/** An interval is a signal gap if it exceeds both this and the track's usual interval by the ratio. */
const MIN_GAP_S = 60;
const GAP_INTERVAL_RATIO = 3;

export type PauseState = {
  isPaused: boolean;
  /** Cumulative, up to `anchor`. */
  movingS: number;
  /** The last point at which the walker was known to be moving. */
  anchor: TrackPoint | null;
  /** Points since `anchor`: emitted if the walker moves on, discarded if a pause begins. */
  pendingPoints: TrackPoint[];
  /** The last point within DRIFT_RADIUS_M of `anchor`. */
  departurePoint: TrackPoint | null;
  previousPoint: TrackPoint | null;
  previousSpeedMps: number;
  usualIntervalS: number | null;
};

export const createPauseState = (): PauseState => ({
  isPaused: false,
  movingS: 0,
  anchor: null,
  pendingPoints: [],
  departurePoint: null,
  previousPoint: null,
  previousSpeedMps: 0,
  usualIntervalS: null,
});

const getElapsedS = (from: TrackPoint, to: TrackPoint) => (to.timestampMs - from.timestampMs) / 1000;

export function createPauseStage(state: PauseState, next: Stage<MovingPoint>): Stage<TrackPoint> {
  function emitPoint(point: TrackPoint, walkingS: number, isGap: boolean) {
    state.movingS += walkingS;
    state.anchor = point;
    state.departurePoint = point;
    state.isPaused = false;
    next.push({ point, movingS: state.movingS, isGap });
  }

  function emitPendingPoints() {
    for (const point of state.pendingPoints.splice(0))
      emitPoint(point, getElapsedS(state.anchor ?? point, point), false);
  }

  return {
    push(point) {
      const { anchor, previousPoint, previousSpeedMps, departurePoint } = state;
      state.previousPoint = point;
      if (!anchor || !previousPoint || !departurePoint) return emitPoint(point, 0, false);
      const intervalS = getElapsedS(previousPoint, point);
      const usualIntervalS = state.usualIntervalS ?? intervalS;
      const isGap = intervalS > MIN_GAP_S && intervalS > GAP_INTERVAL_RATIO * usualIntervalS;
      state.usualIntervalS = usualIntervalS + (intervalS - usualIntervalS) / 4;
      const stepM = getDistanceM(previousPoint, point);
      const stepSpeedMps = stepM / intervalS;
      const displacementM = anchor === previousPoint ? stepM : getDistanceM(anchor, point);
      const isReported = point.speedMps !== null && Math.abs(point.speedMps - stepSpeedMps) < PAUSE_SPEED_MPS;
      const speedMps = isReported ? (point.speedMps ?? 0) : stepSpeedMps;
      state.previousSpeedMps = speedMps;
      const elapsedS = getElapsedS(anchor, point);
      if (elapsedS < PAUSE_DELAY_S) {
        const isMoving = isReported
          ? speedMps >= PAUSE_SPEED_MPS || displacementM >= RESUME_DISTANCE_M
          : displacementM > DRIFT_RADIUS_M || speedMps > RESUME_SPEED_MPS;
        if (isMoving) {
          if (state.pendingPoints.length > 0) emitPendingPoints();
          return emitPoint(point, intervalS, isGap);
        }
        state.pendingPoints.push(point);
      } else {
        state.pendingPoints = [];
        if (
          displacementM >= RESUME_DISTANCE_M ||
          (speedMps > RESUME_SPEED_MPS && previousSpeedMps > RESUME_SPEED_MPS)
        ) {
          const exitSpeedMps = Math.max(
            MIN_WALKING_SPEED_MPS,
            getDistanceM(departurePoint, point) / getElapsedS(departurePoint, point),
          );
          const walkingS = Math.round(displacementM / exitSpeedMps);
          return emitPoint(point, elapsedS - walkingS < PAUSE_DELAY_S ? elapsedS : walkingS, isGap);
        }
        state.isPaused = true;
      }
      if (displacementM <= DRIFT_RADIUS_M) state.departurePoint = point;
    },
    flush() {
      emitPendingPoints();
      Object.assign(state, createPauseState(), { movingS: state.movingS });
      next.flush();
    },
  };
}
