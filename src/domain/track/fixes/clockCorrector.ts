import { getDistanceM } from '../../geo/distance';
import type { LocationFix } from '../locationFix';

/** A smaller backward step is an unordered delivery. */
const MIN_CLOCK_CHANGE_MS = 5 * 60_000;
const HISTORY_PERIOD_MS = 10_000;
const REDELIVERY_RADIUS_M = 100;
/** The position is continuous within this distance plus one interval at twice the walking speed. */
const CONTINUITY_RADIUS_M = 50;
const WALKING_SPEED_MPS = 1.2;
/** Consecutive backdated fixes that establish a clock change when the position is not continuous. */
const CONFIRMATION_FIX_COUNT = 10;

const getPeriodIndex = (fix: LocationFix) => Math.floor(fix.timestampMs / HISTORY_PERIOD_MS);

/**
 * Returns a function that maps each fix, in delivery order, onto a timeline on which the device clock is
 * never set back. It returns null for a redelivered fix from before a clock change.
 */
export function createClockCorrector(storedPoints: readonly LocationFix[]) {
  /** Where the walker was in each period of device time; tells a redelivery from a clock change. */
  const history = new Map(storedPoints.map((point) => [getPeriodIndex(point), point]));
  /** Like every time in this function, its timestamp is the device's, without offsetMs. */
  let latestFix = storedPoints.at(-1);
  let periodStartMs = 0;
  let periodEndMs = 0;
  let intervalMs = 1000;
  let offsetMs = 0;
  let clockChangeMs = -Infinity;
  let backdatedRun = { fixCount: 0, endMs: -Infinity };

  function startPeriod(fix: LocationFix) {
    const periodIndex = getPeriodIndex(fix);
    history.set(periodIndex, fix);
    latestFix = fix;
    periodStartMs = periodIndex * HISTORY_PERIOD_MS;
    periodEndMs = periodStartMs + HISTORY_PERIOD_MS;
  }

  function isRedelivery(fix: LocationFix): boolean {
    const index = getPeriodIndex(fix);
    const recordedFix = history.get(index) ?? history.get(index - 1) ?? history.get(index + 1);
    return recordedFix !== undefined && getDistanceM(recordedFix, fix) <= REDELIVERY_RADIUS_M;
  }

  function extendBackdatedRun({ timestampMs }: LocationFix) {
    const stepMs = timestampMs - backdatedRun.endMs;
    const isConsecutive = stepMs > 0 && stepMs <= MIN_CLOCK_CHANGE_MS;
    backdatedRun = { fixCount: isConsecutive ? backdatedRun.fixCount + 1 : 1, endMs: timestampMs };
  }

  /** Estimates the real time from `latest` to the backdated `fix`; null if `fix` is merely old. */
  function estimateElapsedMs(latest: LocationFix, fix: LocationFix): number | null {
    if (isRedelivery(fix)) return null;
    const distanceM = getDistanceM(latest, fix);
    if (distanceM <= CONTINUITY_RADIUS_M + (2 * WALKING_SPEED_MPS * intervalMs) / 1000) return intervalMs;
    extendBackdatedRun(fix);
    if (backdatedRun.fixCount < CONFIRMATION_FIX_COUNT) return null;
    return Math.round(distanceM / WALKING_SPEED_MPS) * 1000;
  }

  function handleBackwardStep(latest: LocationFix, fix: LocationFix) {
    const elapsedMs = estimateElapsedMs(latest, fix);
    if (elapsedMs === null) return;
    offsetMs += latest.timestampMs + elapsedMs - fix.timestampMs;
    clockChangeMs = latest.timestampMs;
    startPeriod(fix);
  }

  /** A long forward step is a loss of signal, unless it undoes the offset. */
  function handleForwardStep(fix: LocationFix, stepMs: number) {
    const isClockRestored =
      offsetMs > MIN_CLOCK_CHANGE_MS && Math.abs(stepMs - offsetMs) <= MIN_CLOCK_CHANGE_MS;
    if (isClockRestored) offsetMs += intervalMs - stepMs;
    startPeriod(fix);
  }

  const applyOffset = (fix: LocationFix) => ({ ...fix, timestampMs: fix.timestampMs + offsetMs });

  /** Returns false to drop `fix`. */
  function handlePeriodChange(fix: LocationFix): boolean {
    const latest = latestFix ?? fix;
    const stepMs = fix.timestampMs - latest.timestampMs;
    if (stepMs < -MIN_CLOCK_CHANGE_MS) {
      handleBackwardStep(latest, fix);
    } else if (stepMs > MIN_CLOCK_CHANGE_MS) {
      if (fix.timestampMs <= clockChangeMs && isRedelivery(fix)) return false;
      handleForwardStep(fix, stepMs);
    } else if (stepMs >= 0) {
      intervalMs = stepMs || intervalMs;
      startPeriod(fix);
    }
    return true;
  }

  return function correctClock(fix: LocationFix): LocationFix | null {
    const { timestampMs } = fix;
    if (timestampMs >= periodStartMs && timestampMs < periodEndMs) latestFix = fix;
    else if (!handlePeriodChange(fix)) return null;
    return offsetMs === 0 ? fix : applyOffset(fix);
  };
}
