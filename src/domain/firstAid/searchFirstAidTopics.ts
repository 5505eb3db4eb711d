import type { FirstAidTopic } from './firstAidTopic';
import { FIRST_AID_TOPICS, getFirstAidTopic } from './firstAidTopics';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { extractWords, isGenericWord, joinAdjacentWords, removeModifiers } from './searchTerms';

/** Characters past this length are ignored, which bounds the cost of pasted text. */
export const MAX_QUERY_LENGTH = 100;

/** The weight of a generic word or a spelling correction, relative to any other word. */
const REDUCED_WORD_BOOST = 0.4;

let searchIndex: SearchIndex | undefined;

/**
 * Returns the topics that match `query`, best first. A blank query returns every topic in display order.
 * The first other query builds the index, so that it adds nothing to launch time.
 */
export function searchFirstAidTopics(query: string): FirstAidTopic[] {
  if (query.trim() === '') return [...FIRST_AID_TOPICS];
  searchIndex ??= buildSearchIndex(FIRST_AID_TOPICS);

  const typedWords = extractWords(query.trim().slice(0, MAX_QUERY_LENGTH));
  const words = typedWords.map(searchIndex.correctSpelling);
  const wordQuery = {
    queries: removeModifiers(words),
    boostTerm: (word: string) => (isGenericWord(word) || !typedWords.includes(word) ? REDUCED_WORD_BOOST : 1),
  };
  return searchIndex.miniSearch
    .search({ queries: [wordQuery, ...joinAdjacentWords(words)] })
    .map(({ id }) => getFirstAidTopic(String(id)));
}
