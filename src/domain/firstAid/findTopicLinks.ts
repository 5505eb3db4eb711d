import type { FirstAidTopic } from './firstAidTopic';

export type TopicLink = { label: string; topicId: string };

/** Listed, not derived from titles: the "blisters" of sunburn must not link to the advice for boots. */
const TOPIC_LINKS: TopicLink[] = [
  { label: 'Anaphylaxis', topicId: 'anaphylaxis' },
  { label: 'CPR', topicId: 'cpr' },
  { label: 'Drowning', topicId: 'drowning' },
  { label: 'Fracture', topicId: 'fractures' },
  { label: 'Heatstroke', topicId: 'heatstroke' },
  { label: 'Hypothermia', topicId: 'hypothermia' },
  { label: 'Recovery position', topicId: 'unresponsive' },
  { label: 'Severe bleeding', topicId: 'severe-bleeding' },
  { label: 'Shock', topicId: 'shock' },
  { label: 'Spinal injury', topicId: 'spinal-injury' },
];

/** Returns a link to each other topic that `step`, one of `topic`'s steps, names. */
export function findTopicLinks(step: string, topic: FirstAidTopic): TopicLink[] {
  return TOPIC_LINKS.filter(
    ({ label, topicId }) => topicId !== topic.id && step.toLowerCase().includes(label.toLowerCase()),
  );
}
