/** Words that distinguish no topic. */
const STOP_WORDS = new Set(
  `a about after all am an and are as at be been being but by can could did do does for from get gets getting
  go going gone got had has have having he her hers hes him his how i if im in into is it its ive just keeps
  looks may me might my of on or our really seems she shes should so some something than that the their them
  then there they theyre theyve think this to too very was we went were what when who will with you your
  bad badly help treat treatment someone somebody someones person friend mate partner husband wife
  man woman mum dad son daughter found lot lots loads much quite please now`.split(/\s+/),
);

/** Words that mean something only beside another word: "not breathing", "passed out". */
const MODIFIERS = new Set(['not', 'cant', 'out', 'off', 'up', 'down', 'way', 'feel', 'feeling']);

/** Body parts and complaints that many topics share. */
const GENERIC_WORDS = new Set(
  `arm leg hand foot feet finger elbow shoulder wrist ankle knee face mouth skin body
  sore pain painful hurt injury injured attack red wrong hit left one side`.split(/\s+/),
);

/** Splits `text` into lower-case words, with no digits or apostrophes, and one spelling for each negation. */
function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/['‘’`]/g, '')
    .replace(/\b([a-z])\./g, '$1') // "C.P.R."
    .replace(/\b(cannot|can not|couldnt|unable)\b/g, 'cant')
    .replace(/\b(no|isnt|arent|wont|doesnt|hasnt|havent)\b/g, 'not');
  return normalizedText.match(/[a-z]+/g) ?? [];
}

/** Filters `words`, but keeps the last if none would remain: "he" may be the start of "head". */
function excludeWords(words: string[], excludedWords: Set<string>): string[] {
  const remainingWords = words.filter((word) => !excludedWords.has(word));
  return remainingWords.length > 0 ? remainingWords : words.slice(-1);
}

/** Returns the normalized words of `text`, without stop words or a plural "s". */
export function extractWords(text: string): string[] {
  return excludeWords(splitWords(text), STOP_WORDS).map((word) => word.replace(/(..[^s])s$/, '$1'));
}

export function removeModifiers(words: string[]): string[] {
  return excludeWords(words, MODIFIERS);
}

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word);
}

/**
 * Concatenates each word with the next. As search terms, these rank a phrase ("broken neck") above its
 * separate words, and match a compound however it is spaced ("frost bite", "horsefly").
 */
export function joinAdjacentWords(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}
