import { FIRST_AID_TOPICS } from './firstAidTopics';
import { MAX_QUERY_LENGTH, searchFirstAidTopics } from './searchFirstAidTopics';

const searchTopicIds = (query: string) => searchFirstAidTopics(query).map((topic) => topic.id);

test.each([
  ['cold', 'hypothermia'],
  ['shivering', 'hypothermia'],
  ['numb fingers', 'frostbite'],
  ['fell in river', 'drowning'],
  ['not breathing', 'cpr'],
  ['food stuck', 'choking'],
  ['bleeding', 'severe-bleeding'],
  ['shock', 'shock'],
  ['epipen', 'anaphylaxis'],
  ['hit head', 'head-injury'],
  ['broken neck', 'spinal-injury'],
  ['broken leg', 'fractures'],
  ['twisted ankle', 'sprains'],
  ['cut', 'cuts'],
  ['heel rubbing', 'blisters'],
  ['burn', 'burns'],
  ['grit in eye', 'eye-injury'],
  ['chest pain', 'heart-attack'],
  ['stroke', 'stroke'],
  ['inhaler', 'asthma'],
  ['diabetic', 'low-blood-sugar'],
  ['having a fit', 'seizure'],
  ['thirsty', 'heat-exhaustion'],
  ['heat stroke', 'heatstroke'],
  ['tick', 'ticks'],
  ['snake', 'adder-bite'],
  ['wasp', 'insect-stings'],
])('ranks for the query "%s" the topic %s first', (query, expectedId) => {
  expect(searchTopicIds(query)[0]).toBe(expectedId);
});

test.each([
  ['my friend is really cold and not making sense', 'hypothermia'],
  ['found a man collapsed', 'unresponsive'],
  ['unconscious and not breathing', 'cpr'],
  ['I can’t find a pulse', 'cpr'],
  ['her leg won’t stop bleeding', 'severe-bleeding'],
  ['throat is closing up', 'anaphylaxis'],
  ['he fell 5 metres', 'spinal-injury'],
  ['grazed elbow', 'cuts'],
  ['lots of blood', 'severe-bleeding'],
  ['heels are raw', 'blisters'],
  ['cold fingers', 'frostbite'],
  ['shaking on the ground', 'seizure'],
  ['he just keeled over', 'unresponsive'],
  ['stung and can’t breathe', 'anaphylaxis'],
  ['rash all over', 'anaphylaxis'],
  ['has no feeling in her legs', 'spinal-injury'],
  ['can’t put weight on my foot', 'sprains'],
  ['talking nonsense', 'hypothermia'],
  ['seeing double', 'head-injury'],
  ['bulls eye rash', 'ticks'],
  ['jetboil accident', 'burns'],
])('ranks for the sentence "%s" the topic %s first', (query, expectedId) => {
  expect(searchTopicIds(query)[0]).toBe(expectedId);
});

test.each([
  ['hypothermya', 'hypothermia'],
  ['lightening', 'lightning'],
  ['unconcious', 'unresponsive'],
  ['not breething', 'cpr'],
  ['anafilaxis', 'anaphylaxis'],
  ['sprian', 'sprains'],
  ['seizer', 'seizure'],
])('corrects the misspelling "%s" to find %s', (query, expectedId) => {
  expect(searchTopicIds(query)[0]).toBe(expectedId);
});

test.each([
  ['hypoth', 'hypothermia'],
  ['recovery pos', 'unresponsive'],
  ['not brea', 'cpr'],
  ['anaph', 'anaphylaxis'],
])('completes the partial query "%s" to find %s', (query, expectedId) => {
  expect(searchTopicIds(query)[0]).toBe(expectedId);
});

test.each([
  ['frost bite', 'frostbite'],
  ['epi-pen', 'anaphylaxis'],
  ['sunstroke', 'heatstroke'],
  ['C.P.R.', 'cpr'],
])('ignores the spacing and punctuation of "%s" to find %s', (query, expectedId) => {
  expect(searchTopicIds(query)[0]).toBe(expectedId);
});

test.each(FIRST_AID_TOPICS)('ranks $id first for its own title', ({ id, title }) => {
  expect(searchTopicIds(title)[0]).toBe(id);
});

test('matches words that appear only in the steps', () => {
  expect(searchTopicIds('cling film')).toEqual(['burns']);
});

test('ranks both meanings of "hypo" first', () => {
  expect(searchTopicIds('hypo').slice(0, 2).sort()).toEqual(['hypothermia', 'low-blood-sugar']);
});

test.each(["can't breathe", 'can’t breathe', ' CANT  BREATHE! ', 'cannot breathe'])(
  'ranks the four causes of "%s" first',
  (query) => {
    expect(searchTopicIds(query).slice(0, 4).sort()).toEqual([
      'anaphylaxis',
      'asthma',
      'choking',
      'heart-attack',
    ]);
  },
);

test('ranks both causes of "can’t talk properly" first', () => {
  expect(searchTopicIds('can’t talk properly').slice(0, 2).sort()).toEqual(['asthma', 'stroke']);
});

test('does not correct a word that matches as typed', () => {
  expect(searchTopicIds('tick')).toEqual(['ticks']);
});

test('treats a lone stop word as the start of a longer word', () => {
  expect(searchTopicIds('he')).toContain('head-injury');
});

test('returns every topic in display order for a blank query', () => {
  expect(searchFirstAidTopics('  ')).toEqual(FIRST_AID_TOPICS);
});

test.each(['xyzzy', 'banana', '?!'])('returns nothing for "%s"', (query) => {
  expect(searchFirstAidTopics(query)).toEqual([]);
});

test('ignores text past MAX_QUERY_LENGTH', () => {
  expect(searchFirstAidTopics(`${'x'.repeat(MAX_QUERY_LENGTH)} snake`)).toEqual([]);
});
