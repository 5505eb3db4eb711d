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

const getHistoryKey = (fix: LocationFix) => Math.floor(fix.timestampMs / HISTORY_PERIOD_MS);

/**
 * Returns a function that maps each fix, in delivery order, onto a timeline on which the device clock is
 * never set back. It returns null for a fix that is merely old: a redelivery or a cached position.
 */
export function createClockCorrector(storedPoints: readonly LocationFix[]) {
  /** Where the walker was at each device time; tells a redelivery from a clock change. */
  const history = new Map(storedPoints.map((point) => [getHistoryKey(point), point]));
  /** The history period of `latestFix`. Only the first fix of a period needs inspection. */
  let periodStartMs = 0;
  let periodEndMs = 0;
  /** Carries its device timestamp, without offsetMs. */
  let latestFix = storedPoints.at(-1);
  let intervalMs = 1000;
  let offsetMs = 0;
  let backdatedRun = { fixCount: 0, endMs: -Infinity };

  function isRedelivery(fix: LocationFix): boolean {
    const key = getHistoryKey(fix);
    const recordedFix = history.get(key) ?? history.get(key - 1) ?? history.get(key + 1);
    return recordedFix !== undefined && getDistanceM(recordedFix, fix) <= REDELIVERY_RADIUS_M;
  }

  function extendBackdatedRun({ timestampMs }: LocationFix): number {
    const stepMs = timestampMs - backdatedRun.endMs;
    const isConsecutive = stepMs > 0 && stepMs <= MIN_CLOCK_CHANGE_MS;
    backdatedRun = { fixCount: isConsecutive ? backdatedRun.fixCount + 1 : 1, endMs: timestampMs };
    return backdatedRun.fixCount;
  }

  /** Estimates the real time from `latest` to the backdated `fix`; null unless the clock has changed. */
  function estimateElapsedMs(latest: LocationFix, fix: LocationFix): number | null {
    const distanceM = getDistanceM(latest, fix);
    const continuousDistanceM = CONTINUITY_RADIUS_M + (2 * WALKING_SPEED_MPS * intervalMs) / 1000;
    if (distanceM <= continuousDistanceM) return intervalMs;
    if (extendBackdatedRun(fix) < CONFIRMATION_FIX_COUNT) return null;
    return Math.round(distanceM / WALKING_SPEED_MPS) * 1000;
  }

  /** Handles a step of over MIN_CLOCK_CHANGE_MS in either direction. Returns false to drop `fix`. */
  function adjustOffset(latest: LocationFix, fix: LocationFix): boolean {
    if (isRedelivery(fix)) return false;
    const stepMs = fix.timestampMs - latest.timestampMs;
    if (stepMs < 0) {
      const elapsedMs = estimateElapsedMs(latest, fix);
      if (elapsedMs === null) return false;
      offsetMs += elapsedMs - stepMs;
    } else if (offsetMs > 0) {
      const isClockRestored = Math.abs(stepMs - offsetMs) <= MIN_CLOCK_CHANGE_MS;
      if (isClockRestored) offsetMs += intervalMs - stepMs;
    }
    return true;
  }

  /** Compares `fix` with the latest one and adds it to the history. Returns false to drop it. */
  function inspectFix(fix: LocationFix): boolean {
    const latest = latestFix ?? fix;
    const stepMs = fix.timestampMs - latest.timestampMs;
    const isLongStep = Math.abs(stepMs) > MIN_CLOCK_CHANGE_MS;
    if (isLongStep && !adjustOffset(latest, fix)) return false;
    if (!isLongStep && stepMs > 0) intervalMs = stepMs;
    const key = getHistoryKey(fix);
    history.set(key, fix);
    if (isLongStep || stepMs >= 0) {
      latestFix = fix;
      periodStartMs = key * HISTORY_PERIOD_MS;
      periodEndMs = periodStartMs + HISTORY_PERIOD_MS;
    }
    return true;
  }

  return function correctClock(fix: LocationFix): LocationFix | null {
    const { timestampMs } = fix;
    if (timestampMs >= periodStartMs && timestampMs < periodEndMs) latestFix = fix;
    else if (!inspectFix(fix)) return null;
    return offsetMs === 0 ? fix : { ...fix, timestampMs: timestampMs + offsetMs };
  };
}
