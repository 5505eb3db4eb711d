import { format } from 'date-fns/format';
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

/** Formats the local date of `timestampMs`. */
export function formatDate(timestampMs: number, style: keyof typeof DATE_PATTERNS): string {
  return format(timestampMs, DATE_PATTERNS[style]);
}

/** Formats the local time of `timestampMs` as "16:30" or "4:30 pm". */
export function formatTime(timestampMs: number, { uses24HourClock }: Units): string {
  return format(timestampMs, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}
