const padTwoDigits = (value: number) => String(value).padStart(2, '0');

export function roundToMinutes(durationS: number): number {
  return Math.round(Math.max(0, durationS) / 60);
}

/** Formats as "49 min" or "4 h 58", for tables and stat grids. */
export function formatShortDuration(durationS: number): string {
  const minutes = roundToMinutes(durationS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${padTwoDigits(minutes % 60)}`;
}

/** Formats as "49 min" or "3 h 00 min". */
export function formatDuration(durationS: number): string {
  const shortDuration = formatShortDuration(durationS);
  return roundToMinutes(durationS) < 60 ? shortDuration : `${shortDuration} min`;
}

/** Formats as "1:58:11". */
export function formatStopwatch(durationS: number): string {
  const seconds = Math.floor(Math.max(0, durationS));
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}
