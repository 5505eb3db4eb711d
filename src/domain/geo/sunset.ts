import { millisecondsInDay } from 'date-fns/constants';
import { getTimes } from 'suncalc';
import type { Coordinate } from './coordinate';

/** Returns the sunset that began the night containing `timestampMs`, or null in daylight and in polar seasons. */
export function findPrecedingSunsetMs(timestampMs: number, { lat, lon }: Coordinate): number | null {
  const { sunrise, sunset } = getTimes(new Date(timestampMs), lat, lon);
  if (!sunrise || !sunset) return null;
  if (timestampMs > sunset.getTime()) return sunset.getTime();
  if (timestampMs >= sunrise.getTime()) return null;
  return getTimes(new Date(timestampMs - millisecondsInDay), lat, lon).sunset?.getTime() ?? null;
}

/**
 * Returns the sunset to compare `finishAtMs` with: the next one in daylight, and in the dark that of the
 * night or day in which the walk ends. Returns null in polar seasons.
 */
export function findRelevantSunsetMs(nowMs: number, finishAtMs: number, position: Coordinate): number | null {
  const timestampMs = findPrecedingSunsetMs(nowMs, position) === null ? nowMs : finishAtMs;
  const { sunset } = getTimes(new Date(timestampMs), position.lat, position.lon);
  return findPrecedingSunsetMs(timestampMs, position) ?? sunset?.getTime() ?? null;
}
