import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { Units } from './units';

const DATE_PATTERNS = {
  /** Sat */
  weekday: 'EEE',
  /** 2 */
  day: 'd',
  /** Sat 2 */
  weekdayAndDay: 'EEE d',
  /** Sat 2 Jan */
  short: 'EEE d MMM',
  /** Saturday 2 January */
  long: 'EEEE d MMMM',
  /** 2 January */
  dayAndMonth: 'd MMMM',
  /** 2 January 2027 */
  dayMonthAndYear: 'd MMMM yyyy',
  /** January 2027 */
  monthAndYear: 'MMMM yyyy',
  /** Jan */
  shortMonth: 'MMM',
  /** J */
  monthInitial: 'MMMMM',
  /** 2027-01-02 */
  iso: 'yyyy-MM-dd',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats the local date of `timestampMs`. */
export function formatDate(timestampMs: number, style: DateStyle): string {
  return format(timestampMs, DATE_PATTERNS[style]);
}

/** Formats in `style` in the year of `referenceMs`, and otherwise as "2 January 2027". */
export function formatDateRelativeTo(timestampMs: number, referenceMs: number, style: DateStyle): string {
  return formatDate(timestampMs, isSameYear(timestampMs, referenceMs) ? style : 'dayMonthAndYear');
}

/** Formats the local time of `timestampMs` as "16:30" or "4:30 pm". */
export function formatTime(timestampMs: number, { uses24HourClock }: Units): string {
  return format(timestampMs, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

/** Formats as "17:00" on the day of `referenceMs`, and otherwise as "17:00 on Sun 17 Jan". */
export function formatTimeRelativeTo(timestampMs: number, referenceMs: number, units: Units): string {
  const time = formatTime(timestampMs, units);
  return isSameDay(timestampMs, referenceMs) ? time : `${time} on ${formatDate(timestampMs, 'short')}`;
}
