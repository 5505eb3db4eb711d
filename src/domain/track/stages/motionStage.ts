import type { Stage } from '../stage';
import { getElapsedS, getStepLengthM } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';

/** A reported speed that differs from that of the positions by this much is ignored. */
const MAX_SPEED_DIFFERENCE_MPS = 0.4;

/** An interval is a signal gap if it exceeds both this and the track's usual interval by the ratio. */
const MIN_GAP_S = 60;
const GAP_INTERVAL_RATIO = 3;
/** Weight of the latest interval in the exponential moving average `usualIntervalS`. */
const INTERVAL_WEIGHT = 0.25;
/** Fraction of `peakSpeedMps` that remains after each slower step. */
const PEAK_SPEED_DECAY = 0.95;

/** The movement from one point to the next. For the first point of a section, `from` is `point`. */
export type Step = {
  from: TrackPoint;
  point: TrackPoint;
  lengthM: number;
  intervalS: number;
  speedMps: number;
  /** speedMps is the device's own measurement, which drifts less than one derived from positions. */
  isSpeedReported: boolean;
  /** A decaying maximum of the speed derived from positions: the walker's recent speed between stops. */
  peakSpeedMps: number;
  isGap: boolean;
};

export type MotionState = { previousPoint: TrackPoint | null; usualIntervalS: number; peakSpeedMps: number };

export const createMotionState = (): MotionState => ({
  previousPoint: null,
  usualIntervalS: 0,
  peakSpeedMps: 0,
});

/** Measures the speed of each step and recognises signal gaps. */
export function createMotionStage(state: MotionState, next: Stage<Step>): Stage<TrackPoint> {
  return {
    push(point) {
      const from = state.previousPoint ?? point;
      const lengthM = getStepLengthM(from, point);
      const intervalS = getElapsedS(from, point);
      const derivedMps = intervalS > 0 ? lengthM / intervalS : 0;
      const reportedMps = point.speedMps;
      const isSpeedReported =
        reportedMps !== null && Math.abs(reportedMps - derivedMps) < MAX_SPEED_DIFFERENCE_MPS;
      const speedMps = isSpeedReported ? reportedMps : derivedMps;
      const peakSpeedMps = Math.max(derivedMps, PEAK_SPEED_DECAY * state.peakSpeedMps);
      const usualIntervalS = state.usualIntervalS || intervalS;
      const isGap = intervalS > MIN_GAP_S && intervalS > GAP_INTERVAL_RATIO * usualIntervalS;
      state.previousPoint = point;
      state.peakSpeedMps = peakSpeedMps;
      state.usualIntervalS = usualIntervalS + INTERVAL_WEIGHT * (intervalS - usualIntervalS);
      next.push({ from, point, lengthM, intervalS, speedMps, isSpeedReported, peakSpeedMps, isGap });
    },
    flush() {
      state.previousPoint = null;
      next.flush();
    },
  };
}
