import { formatHeight, type Units } from '../format';
import type { Position } from './position';
import { formatDegrees, formatFixAge, formatFixWarning, spellSquareLetters } from './positionText';

/** Formats `position` without "·" or "±", which would cut an SMS segment from 160 characters to 70. */
export function formatPositionForSms(position: Position, units: Units): string {
  const { fix, gridReference } = position;
  const sentences = [
    gridReference && `Grid ref ${gridReference}`,
    `GPS ${formatDegrees(fix)}, within ${formatHeight(fix.hAccM, units)}`,
    formatFixWarning(position),
  ];
  return sentences.filter((sentence) => sentence !== null).join('. ');
}

/** Returns the draft of an SMS to 999, which ends with a prompt for the walker to complete. */
export function buildEmergencyMessage(position: Position | null, units: Units): string {
  if (position === null) return 'Police, mountain rescue. No GPS position. Where we are and what happened: ';
  return `Police, mountain rescue. ${formatPositionForSms(position, units)}. What happened and how many of us: `;
}

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const spellDigits = (digits: string) => [...digits].map((digit) => DIGIT_WORDS[Number(digit)]).join(' ');

/** Spells "NY 215 072" as "November Yankee, two one five, zero seven two". */
function spellGridReference(gridReference: string): string {
  const [, ...digitGroups] = gridReference.split(' ');
  return [spellSquareLetters(gridReference), ...digitGroups.map(spellDigits)].join(', ');
}

/** Returns the sentences that give `position` to an emergency operator, one on each line. */
export function buildSpokenPosition(
  { fix, gridReference, ageS, isStale, isInaccurate }: Position,
  units: Units,
): string {
  const accuracy = formatHeight(fix.hAccM, units);
  const sentences = [
    gridReference === null
      ? `My latitude and longitude are ${formatDegrees(fix)}.`
      : `My grid reference is ${spellGridReference(gridReference)}.`,
    isInaccurate ? `It’s a poor fix and could be ${accuracy} out.` : `It’s accurate to ${accuracy}.`,
  ];
  if (isStale) sentences.push(`That’s where I was ${formatFixAge(ageS)}.`);
  return sentences.join('\n');
}
