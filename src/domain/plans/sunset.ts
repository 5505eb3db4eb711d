import { millisecondsInDay } from 'date-fns/constants';
import { getTimes } from 'suncalc';
import type { Coordinate } from '../geo/coordinate';

/** Returns the sunset that began the night containing `timestampMs`, or null in daylight and in polar seasons. */
export function findPrecedingSunsetMs(timestampMs: number, { lat, lon }: Coordinate): number | null {
  const { sunrise, sunset } = getTimes(new Date(timestampMs), lat, lon);
  if (!sunrise || !sunset) return null;
  if (timestampMs > sunset.getTime()) return sunset.getTime();
  if (timestampMs >= sunrise.getTime()) return null;
  return getTimes(new Date(timestampMs - millisecondsInDay), lat, lon).sunset?.getTime() ?? null;
}
