// Tells the movement of a walker from the drift of a phone that is lying still.
import { getAltitudeDifferenceM } from '../stepMeasures';
import type { TrackPoint } from '../trackTypes';
import type { Step } from './motionStage';

export const PAUSE_DELAY_S = 45;
const PAUSE_SPEED_MPS = 0.4;
const RESUME_SPEED_MPS = 0.8;
/** A walker on steep ground never reaches RESUME_SPEED_MPS, so distance or altitude also ends a pause. */
const RESUME_DISTANCE_M = PAUSE_SPEED_MPS * PAUSE_DELAY_S;
const DRIFT_RADIUS_M = 8;
/** A reported speed that differs from that of the positions by this much is ignored. */
const MAX_SPEED_DIFFERENCE_MPS = 0.4;

/** The limits above apply up to these accuracies. With a worse accuracy they grow in proportion. */
const DISTANCE_LIMIT_ACCURACY_M = 6;
const SPEED_LIMIT_ACCURACY_M = 10;
/** Most GPX files give no vAccM, and their altitudes may come from satellites alone. */
const ASSUMED_VERTICAL_ACCURACY_M = 10;

const scaleDistanceLimitM = (limitM: number, accuracyM: number) =>
  accuracyM > DISTANCE_LIMIT_ACCURACY_M ? (limitM * accuracyM) / DISTANCE_LIMIT_ACCURACY_M : limitM;

const scaleSpeedLimitMps = (limitMps: number, accuracyM: number) =>
  accuracyM > SPEED_LIMIT_ACCURACY_M ? (limitMps * accuracyM) / SPEED_LIMIT_ACCURACY_M : limitMps;

/** Returns the device's own measurement, which hardly drifts, unless the positions contradict it. */
function getReportedSpeedMps({ point, speedMps }: Step): number | null {
  if (point.speedMps === null) return null;
  const maxDifferenceMps = scaleSpeedLimitMps(MAX_SPEED_DIFFERENCE_MPS, point.hAccM);
  return Math.abs(point.speedMps - speedMps) < maxDifferenceMps ? point.speedMps : null;
}

export function isAboveResumeSpeed(step: Step): boolean {
  const reportedMps = getReportedSpeedMps(step);
  if (reportedMps !== null) return reportedMps > RESUME_SPEED_MPS;
  return step.speedMps > scaleSpeedLimitMps(RESUME_SPEED_MPS, step.point.hAccM);
}

export function isWithinDrift(point: TrackPoint, displacementM: number): boolean {
  return displacementM <= scaleDistanceLimitM(DRIFT_RADIUS_M, point.hAccM);
}

export function hasChangedAltitude(stop: TrackPoint, point: TrackPoint): boolean {
  const vAccM = Math.max(
    stop.vAccM ?? ASSUMED_VERTICAL_ACCURACY_M,
    point.vAccM ?? ASSUMED_VERTICAL_ACCURACY_M,
  );
  return getAltitudeDifferenceM(stop, point) >= scaleDistanceLimitM(RESUME_DISTANCE_M, vAccM);
}

/** Tests whether `point`, which is `displacementM` from `stop`, is too far from it to be drift. */
export function hasLeftStop(stop: TrackPoint, point: TrackPoint, displacementM: number): boolean {
  const hAccM = Math.max(stop.hAccM, point.hAccM);
  return displacementM >= scaleDistanceLimitM(RESUME_DISTANCE_M, hAccM) || hasChangedAltitude(stop, point);
}

/** Tests whether `step`, which ends `displacementM` from `anchor`, restarts the delay before a pause. */
export function isMoving(anchor: TrackPoint, step: Step, displacementM: number): boolean {
  const { point, speedMps } = step;
  if (speedMps > scaleSpeedLimitMps(RESUME_SPEED_MPS, point.hAccM)) return true;
  const reportedMps = getReportedSpeedMps(step);
  if (reportedMps === null) return !isWithinDrift(point, displacementM);
  return reportedMps >= PAUSE_SPEED_MPS || hasLeftStop(anchor, point, displacementM);
}
