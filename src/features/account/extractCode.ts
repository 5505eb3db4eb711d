import { CODE_LENGTH } from '../../domain/server/accountContract';

/**
 * Returns the code after the field's text changes from `previousCode` to `text`.
 * A pasted code replaces the digits before it, and so does a digit typed after a complete code.
 */
export function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
