import { isSameDay } from 'date-fns/isSameDay';
import {
  formatDate,
  formatDateRelativeTo,
  formatDistance,
  formatDuration,
  formatHeight,
  formatShortDuration,
  formatTime,
  type Units,
} from '../format';
import type { NaismithEstimate } from '../track/naismith';
import type { TrackStats } from '../track/trackTypes';
import type { Walk } from './walk';

/** A walk with no altitudes has an unknown ascent and descent, not zero. */
export function formatWalkStats(stats: TrackStats, units: Units) {
  const hasAltitudes = stats.maxAltM !== null;
  return {
    distance: formatDistance(stats.distanceM, units),
    ascent: formatHeight(hasAltitudes ? stats.ascentM : null, units),
    descent: formatHeight(hasAltitudes ? stats.descentM : null, units),
    highestPoint: formatHeight(stats.maxAltM, units),
    movingTime: formatShortDuration(stats.movingS),
    totalTime: formatShortDuration(stats.totalS),
  };
}

export function formatNaismithParts({ distanceS, ascentS }: NaismithEstimate): string {
  return `${formatDuration(distanceS)} for distance + ${formatDuration(ascentS)} for ascent`;
}

/** Formats as "Saturday 2 January · 09:05–15:48", naming the year or the last day where they are not implied. */
export function formatWalkPeriod(
  { startedAtMs, endedAtMs }: Pick<Walk, 'startedAtMs' | 'endedAtMs'>,
  nowMs: number,
  units: Units,
): string {
  const startDate = formatDateRelativeTo(startedAtMs, nowMs, 'long');
  const start = `${startDate} · ${formatTime(startedAtMs, units)}`;
  const endTime = formatTime(endedAtMs, units);
  return isSameDay(startedAtMs, endedAtMs)
    ? `${start}–${endTime}`
    : `${start} to ${endTime} on ${formatDate(endedAtMs, 'dayAndMonth')}`;
}

/** Formats as "1,055 m of ascent" or "no heights". */
export function describeAscent({ ascentM, maxAltM }: TrackStats, units: Units): string {
  return maxAltM === null ? 'no heights' : `${formatHeight(ascentM, units)} of ascent`;
}

/** Returns the accessible name of a walk in a list. */
export function describeWalk({ title, startedAtMs, stats }: Walk, units: Units): string {
  const distance = formatDistance(stats.distanceM, units);
  return `${title}, ${formatDate(startedAtMs, 'long')}, ${distance}, ${describeAscent(stats, units)}`;
}
