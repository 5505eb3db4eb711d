import { getTimes } from 'suncalc';
import type { Coordinate } from '../geo/coordinate';
import { findPrecedingSunsetMs } from '../plans/sunset';

/**
 * Returns the sunset to compare `finishAtMs` with: the next one in daylight, and in the dark that of the
 * night or day in which the walk ends. Returns null in polar seasons.
 */
export function findRelevantSunsetMs(nowMs: number, finishAtMs: number, position: Coordinate): number | null {
  const timestampMs = findPrecedingSunsetMs(nowMs, position) === null ? nowMs : finishAtMs;
  const { sunset } = getTimes(new Date(timestampMs), position.lat, position.lon);
  return findPrecedingSunsetMs(timestampMs, position) ?? sunset?.getTime() ?? null;
}
