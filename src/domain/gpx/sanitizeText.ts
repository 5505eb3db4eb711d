const SURROGATE_PAIR_OR_INVALID_CHARACTER =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r\x20-\ud7ff\ue000-\ufffd]/g;

/** Removes what XML 1.0 forbids even when escaped: most control characters, and unpaired surrogates. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_CHARACTER, '$1');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cuts `text` to `maxLength` UTF-16 code units without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return removeInvalidCharacters(text.slice(0, maxLength)).trimEnd();
}
