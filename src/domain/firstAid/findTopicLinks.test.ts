import { findTopicLinks } from './findTopicLinks';
import { FIRST_AID_TOPICS, getFirstAidTopic } from './firstAidTopics';

function listLinkedTopicIds(topicId: string): string[] {
  const topic = getFirstAidTopic(topicId);
  return topic.do.flatMap((step) => findTopicLinks(step, topic)).map((link) => link.topicId);
}

test('links each topic that the steps name', () => {
  expect(listLinkedTopicIds('drowning')).toEqual(['cpr', 'hypothermia']);
});

test('does not link a topic to itself', () => {
  expect(listLinkedTopicIds('hypothermia')).toEqual(['cpr']);
});

test('does not link the blisters of sunburn to friction blisters', () => {
  expect(listLinkedTopicIds('sunburn')).toEqual(['heatstroke']);
});

test('links only to topics that exist', () => {
  const topicIds = FIRST_AID_TOPICS.map((topic) => topic.id);

  expect(topicIds).toEqual(expect.arrayContaining(topicIds.flatMap(listLinkedTopicIds)));
});
