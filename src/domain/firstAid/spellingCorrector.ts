import SearchableMap from 'minisearch/SearchableMap';

const EDITS_PER_LETTER = 0.3;
const MAX_EDIT_COUNT = 3;

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** @param terms The known terms. Of two that are equally near a word, the earlier is preferred. */
export function createSpellingCorrector(terms: string[]) {
  // A first letter is rarely mistyped. Requiring it avoids false matches, and shortens the fuzzy search.
  const ranksByInitial = new Map<string, SearchableMap<number>>();
  [...new Set(terms)].forEach((term, rank) => {
    const ranks = ranksByInitial.get(term.charAt(0)) ?? new SearchableMap<number>();
    ranksByInitial.set(term.charAt(0), ranks.set(term, rank));
  });

  /** Returns the known term nearest to `word`, or `word` itself if it starts a term or none is near. */
  return function correctSpelling(word: string): string {
    const ranks = ranksByInitial.get(word.charAt(0));
    if (!ranks) return word;

    // A transposition is one typing error, but the fuzzy search counts it as two edits.
    const knownPrefix = [word, ...listTranspositions(word)].find(
      (prefix) => !ranks.atPrefix(prefix).keys().next().done,
    );
    if (knownPrefix) return knownPrefix;

    const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.round(word.length * EDITS_PER_LETTER));
    const [nearest] = [...ranks.fuzzyGet(word, maxEditCount)]
      // Half an edit breaks a tie in favor of the term that also shares the second letter.
      .map(([term, [rank, editCount]]) => ({ term, rank, cost: editCount + (term[1] === word[1] ? 0 : 0.5) }))
      .sort((left, right) => left.cost - right.cost || left.rank - right.rank);
    return nearest?.term ?? word;
  };
}
