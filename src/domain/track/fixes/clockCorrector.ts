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
 * Returns a function that takes a batch in delivery order and returns it sorted, on a timeline on which the
 * device clock is never set back.
 */
export function createClockCorrector(storedPoints: readonly LocationFix[]) {
  /** Where the walker was in each period of device time; tells a redelivery from a clock change. */
  const history = new Map(storedPoints.map((point) => [getPeriodIndex(point), point]));
  /** Like every time in this function, its timestamp is the device's, without offsetMs. */
  let latestFix = storedPoints.at(-1);
  let periodEndMs = -Infinity;
  let intervalMs = 1000;
  let offsetMs = 0;
  /** When the clock was last set back. */
  let clockChangeMs: number | null = null;
  let backdatedRun = { fixCount: 0, endMs: -Infinity };

  function recordFix(fix: LocationFix) {
    const periodIndex = getPeriodIndex(fix);
    history.set(periodIndex, fix);
    latestFix = fix;
    periodEndMs = (periodIndex + 1) * HISTORY_PERIOD_MS;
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
    recordFix(fix);
  }

  /** A long forward step is a loss of signal, unless it undoes the offset. */
  function handleForwardStep(fix: LocationFix, stepMs: number) {
    const isClockRestored =
      offsetMs > MIN_CLOCK_CHANGE_MS && Math.abs(stepMs - offsetMs) <= MIN_CLOCK_CHANGE_MS;
    if (isClockRestored) offsetMs += intervalMs - stepMs;
    recordFix(fix);
  }

  /** Returns null for a redelivered fix from before a clock change. */
  function correctFix(fix: LocationFix): LocationFix | null {
    const latest = latestFix ?? fix;
    const stepMs = fix.timestampMs - latest.timestampMs;
    if (stepMs < -MIN_CLOCK_CHANGE_MS) {
      handleBackwardStep(latest, fix);
    } else if (stepMs > MIN_CLOCK_CHANGE_MS) {
      if (clockChangeMs !== null && fix.timestampMs <= clockChangeMs && isRedelivery(fix)) return null;
      handleForwardStep(fix, stepMs);
    } else if (stepMs >= 0) {
      intervalMs = stepMs || intervalMs;
      recordFix(fix);
    }
    return { ...fix, timestampMs: fix.timestampMs + offsetMs };
  }

  /** Records the leading fixes that are in order, which is usually all of them, and returns their count. */
  function recordOrderedFixes(fixes: readonly LocationFix[]): number {
    let previousMs = (latestFix ?? fixes[0])?.timestampMs ?? 0;
    let orderedCount = 0;
    for (let fix = fixes[0]; fix; fix = fixes[orderedCount]) {
      const { timestampMs } = fix;
      if (timestampMs < previousMs) break;
      if (timestampMs >= periodEndMs) {
        if (timestampMs - previousMs <= MIN_CLOCK_CHANGE_MS)
          intervalMs = timestampMs - previousMs || intervalMs;
        recordFix(fix);
      }
      previousMs = timestampMs;
      orderedCount += 1;
    }
    latestFix = fixes[orderedCount - 1] ?? latestFix;
    return orderedCount;
  }

  return function correctBatch(fixes: readonly LocationFix[]): readonly LocationFix[] {
    const orderedCount = clockChangeMs === null ? recordOrderedFixes(fixes) : 0;
    if (orderedCount === fixes.length) return fixes;
    return fixes
      .flatMap((fix, index) => (index < orderedCount ? fix : (correctFix(fix) ?? [])))
      .sort((first, second) => first.timestampMs - second.timestampMs);
  };
}
