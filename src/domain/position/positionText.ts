import { secondsInDay } from 'date-fns/constants';
import { formatAccuracy, formatCount, formatDuration, formatHeight, type Units } from '../format';
import type { Coordinate } from '../geo/coordinate';
import { getGridReference } from '../geo/gridReference';
import type { Position } from './position';

const JUST_NOW_S = 10;

/** The NATO alphabet. The National Grid does not use the letter I. */
const PHONETIC_WORDS = (
  'Alpha Bravo Charlie Delta Echo Foxtrot Golf Hotel Juliet Kilo Lima Mike November ' +
  'Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');

/** Formats as "54.45412, -3.21167", with an ASCII minus so that other apps can parse it. */
export function formatDegrees({ lat, lon }: Coordinate): string {
  // Parsing the rounded text turns "-0.00000" into negative zero, which prints without a sign.
  return [lat, lon].map((angleDeg) => Number(angleDeg.toFixed(5)).toFixed(5)).join(', ');
}

/** Formats as "NY 342 151", or as degrees outside Great Britain. */
export function formatCoordinate(coordinate: Coordinate): string {
  return getGridReference(coordinate) ?? formatDegrees(coordinate);
}

/** Spells the letters of "NY 215 072" as "November Yankee". */
export function spellSquareLetters(gridReference: string): string {
  return [...gridReference.slice(0, 2)]
    .map((letter) => PHONETIC_WORDS.find((word) => word.startsWith(letter)))
    .join(' ');
}

/** Formats as "just now", "25 sec ago", "10 min ago" or "2 days ago". */
export function formatFixAge(ageS: number): string {
  if (ageS < JUST_NOW_S) return 'just now';
  if (ageS < 60) return `${Math.floor(ageS)} sec ago`;
  return `${ageS < secondsInDay ? formatDuration(ageS) : formatCount(Math.floor(ageS / secondsInDay), 'day')} ago`;
}

/** Returns text such as "Old fix, 10 min ago" or "Poor fix", or null for a fix that can be relied on. */
export function formatFixWarning({ ageS, isStale, isInaccurate }: Position): string | null {
  if (isStale) return `${isInaccurate ? 'Old, poor' : 'Old'} fix, ${formatFixAge(ageS)}`;
  return isInaccurate ? 'Poor fix' : null;
}

/** Formats as "NY 215 072 · 54.45412, -3.21167 · ±8 m · 978 m", followed by any warning. */
export function formatPosition(position: Position, units: Units): string {
  const { fix, gridReference } = position;
  return [
    gridReference,
    formatDegrees(fix),
    formatAccuracy(fix.hAccM, units),
    fix.altM === null ? null : formatHeight(fix.altM, units),
    formatFixWarning(position),
  ]
    .filter((field) => field !== null)
    .join(' · ');
}
