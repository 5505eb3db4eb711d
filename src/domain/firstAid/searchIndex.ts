import MiniSearch from 'minisearch';
import type { FirstAidTopic } from './firstAidTopic';
import { extractWords, joinAdjacentWords } from './searchTerms';
import { createSpellingCorrector } from './spellingCorrector';

/** A whole keyword outranks a word inside one: "cold" is Hypothermia's, not that of "cold fingers". */
const FIELD_BOOSTS = { wholeKeywords: 8, title: 4, keywordWords: 3, signs: 2, steps: 0.5 };

function extractPhraseTerms(text: string): string[] {
  const words = extractWords(text);
  return words.length === 1 ? words : joinAdjacentWords(words);
}

function buildDocument(topic: FirstAidTopic) {
  const signs = [topic.summary, ...topic.signs];
  return {
    id: topic.id,
    wholeKeywords: [topic.title, ...topic.keywords].flatMap(extractPhraseTerms),
    title: extractWords(topic.title),
    keywordWords: topic.keywords.flatMap(extractWords),
    signs: [...signs.flatMap(extractWords), ...signs.flatMap(extractPhraseTerms)],
    steps: [...topic.do, ...topic.dont].flatMap(extractWords),
  };
}

export function buildSearchIndex(topics: readonly FirstAidTopic[]) {
  const documents = topics.map(buildDocument);
  const miniSearch = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    // Repeating a term must not raise a topic's rank.
    stringifyField: (terms: string[]) => [...new Set(terms)].join(' '),
    tokenize: (text) => text.split(' '),
    searchOptions: { boost: FIELD_BOOSTS, prefix: true },
  });
  miniSearch.addAll(documents);

  const correctSpelling = createSpellingCorrector([
    ...documents.flatMap(({ title, wholeKeywords }) => [...title, ...wholeKeywords]),
    ...documents.flatMap(({ keywordWords, signs }) => [...keywordWords, ...signs]),
    ...documents.flatMap(({ steps }) => steps),
  ]);
  return { miniSearch, correctSpelling };
}

export type SearchIndex = ReturnType<typeof buildSearchIndex>;
