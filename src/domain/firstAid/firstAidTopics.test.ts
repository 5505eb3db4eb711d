import { FIRST_AID_TOPICS, getFirstAidTopic } from './firstAidTopics';

test('has 29 topics with distinct ids', () => {
  const topicIds = FIRST_AID_TOPICS.map((topic) => topic.id);

  expect(topicIds).toHaveLength(29);
  expect(new Set(topicIds).size).toBe(29);
});

test('orders Hypothermia first', () => {
  expect(FIRST_AID_TOPICS[0]).toMatchObject({ title: 'Hypothermia', order: 1 });
});

test.each(FIRST_AID_TOPICS)('$id has no empty section', (topic) => {
  expect([topic.signs, topic.do, topic.dont, topic.keywords]).not.toContainEqual([]);
});

test.each(FIRST_AID_TOPICS)('$id says in its steps when to call 999', (topic) => {
  expect(topic.do.join(' ')).toContain('999');
});

test.each([
  ['cpr', '5–6 cm, 100–120 times a minute'],
  ['drowning', '5 rescue breaths first'],
  ['severe-bleeding', '5–7 cm above the wound'],
  ['anaphylaxis', 'after 5 minutes'],
  ['burns', 'water for 20 minutes'],
  ['heart-attack', '300 mg of aspirin'],
  ['asthma', '1 puff every 30–60 seconds, up to 10 puffs'],
])('%s keeps the UK figure "%s"', (topicId, expectedText) => {
  expect(getFirstAidTopic(topicId).do.join(' ')).toContain(expectedText);
});

test.each([
  ['cpr', 'after drowning, give 5 breaths first', 'centre of the chest'],
  ['unresponsive', 'keep them still', 'roll them towards you'],
  ['eye-injury', 'pierced', 'rinse'],
])('%s says "%s" before "%s"', (topicId, earlierText, laterText) => {
  const [textBefore] = getFirstAidTopic(topicId).do.join(' ').split(laterText);

  expect(textBefore).toContain(earlierText);
});

test('throws for an unknown topicId', () => {
  expect(() => getFirstAidTopic('gout')).toThrow('No first-aid topic has topicId "gout"');
});
