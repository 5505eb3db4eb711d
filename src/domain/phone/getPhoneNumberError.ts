import { toDialString } from './dialString';

/** Punctuation, every dash, and the invisible direction marks that come with a number pasted from Contacts. */
const SEPARATOR_PATTERN = /[\s()./\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;
const UK_PREFIX_PATTERN = /^(\+44|0044|0(?!0))/;

/** Returns the digits after the prefix, and the valid range of their count. */
function classifyNumber(dialString: string) {
  if (!UK_PREFIX_PATTERN.test(dialString)) {
    return { digits: dialString.replace(/^(\+|00)/, ''), minCount: 8, maxCount: 15 };
  }
  const digits = dialString.replace(UK_PREFIX_PATTERN, '');
  // A few landline areas, such as Brampton, have one digit fewer. Mobiles never do.
  return { digits, minCount: digits.startsWith('7') ? 10 : 9, maxCount: 10 };
}

/** Returns user-facing text that says why `phoneNumber` cannot be dialed, or null if it can. */
export function getPhoneNumberError(phoneNumber: string): string | null {
  if (!/^\+?\d+$/.test(phoneNumber.replace(SEPARATOR_PATTERN, ''))) {
    return 'Enter one number, in digits, like 07700 900123.';
  }
  const dialString = toDialString(phoneNumber);
  if (!/^[0+]/.test(dialString)) return 'Start the number with 0, or with a country code like +44.';

  const { digits, minCount, maxCount } = classifyNumber(dialString);
  if (digits.startsWith('0')) return 'Check the country code. The UK’s is +44.';
  if (digits.length < minCount) return 'That number is too short. Check for a missing digit.';
  return digits.length > maxCount ? 'That number is too long. Check for an extra digit.' : null;
}
