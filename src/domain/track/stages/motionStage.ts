import type { Stage } from '../stage';
import { getElapsedS, getStepLengthM, MAX_SPEED_ON_FOOT_MPS } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';

/** An interval is a signal gap if it exceeds both MIN_GAP_S and GAP_INTERVAL_RATIO × usualIntervalS. */
const MIN_GAP_S = 60;
const GAP_INTERVAL_RATIO = 3;
/** Weight of the latest interval in the exponential moving average `usualIntervalS`. */
const INTERVAL_WEIGHT = 0.25;
/** Fraction of `peakSpeedMps` that remains after each slower step. */
const PEAK_SPEED_DECAY = 0.95;

/** A step is vehicle travel if it is this much longer than a run. A receiver that had stalled catches up by less. */
const MIN_VEHICLE_EXCESS_M = 1000;
const RUNNING_SPEED_MPS = 3;
/** Vehicle travel continues through junctions and queues of up to this duration. */
const VEHICLE_TIMEOUT_S = 300;

/** The movement from one point to the next. For the first point of a line, `from` is `point`. */
export type Step = {
  from: TrackPoint;
  point: TrackPoint;
  lengthM: number;
  intervalS: number;
  /** Derived from the positions, unlike point.speedMps, which the device reports. */
  speedMps: number;
  /** A decaying maximum of speedMps: the walker's recent speed between stops. */
  peakSpeedMps: number;
  isGap: boolean;
};

type MotionState = {
  previousPoint: TrackPoint | null;
  /** The latest point that was reached in a vehicle. */
  vehiclePoint: TrackPoint | null;
  usualIntervalS: number;
  peakSpeedMps: number;
};

export const createMotionState = (): MotionState => ({
  previousPoint: null,
  vehiclePoint: null,
  usualIntervalS: 0,
  peakSpeedMps: 0,
});

/** Measures each step and recognises signal gaps. Vehicle travel breaks the line, as a manual pause does. */
export function createMotionStage(state: MotionState, next: Stage<Step>): Stage<TrackPoint> {
  function isVehicleStep(point: TrackPoint, lengthM: number, intervalS: number): boolean {
    const isInVehicle =
      state.vehiclePoint !== null && getElapsedS(state.vehiclePoint, point) < VEHICLE_TIMEOUT_S;
    if (isInVehicle && lengthM > MAX_SPEED_ON_FOOT_MPS * intervalS) return true;
    return lengthM > MIN_VEHICLE_EXCESS_M + RUNNING_SPEED_MPS * intervalS;
  }

  function startLine(point: TrackPoint) {
    next.push({ from: point, point, lengthM: 0, intervalS: 0, speedMps: 0, peakSpeedMps: 0, isGap: false });
  }

  function skipVehicleStep(point: TrackPoint) {
    state.vehiclePoint = point;
    next.flush();
  }

  return {
    push(point) {
      const from = state.previousPoint;
      state.previousPoint = point;
      if (!from) return startLine(point);
      const lengthM = getStepLengthM(from, point);
      const intervalS = getElapsedS(from, point);
      const speedMps = intervalS > 0 ? lengthM / intervalS : 0;
      if (speedMps > RUNNING_SPEED_MPS && isVehicleStep(point, lengthM, intervalS))
        return skipVehicleStep(point);
      if (from === state.vehiclePoint) startLine(from);

      const peakSpeedMps = Math.max(speedMps, PEAK_SPEED_DECAY * state.peakSpeedMps);
      const usualIntervalS = state.usualIntervalS || intervalS;
      const isGap = intervalS > MIN_GAP_S && intervalS > GAP_INTERVAL_RATIO * usualIntervalS;
      state.peakSpeedMps = peakSpeedMps;
      state.usualIntervalS = usualIntervalS + INTERVAL_WEIGHT * (intervalS - usualIntervalS);
      next.push({ from, point, lengthM, intervalS, speedMps, peakSpeedMps, isGap });
    },
    flush() {
      state.previousPoint = null;
      next.flush();
    },
  };
}
