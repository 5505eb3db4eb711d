import { memo } from 'react';
import { IconBadge, type LinkAction, ListGroup, ListRow, Section } from '../../../components/ui';
import type { FirstAidTopic } from '../../../domain/firstAid/firstAidTopic';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getTopicBadge } from '../topicAppearance';

/** Memoized, so that a keystroke renders only the rows that it adds. */
const TopicRow = memo(function TopicRow({ topic }: { topic: FirstAidTopic }) {
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={topic.title}
      subtitle={topic.summary}
      leading={<IconBadge {...getTopicBadge(topic)} />}
      onPress={() => navigation.navigate('FirstAidTopic', { topicId: topic.id })}
    />
  );
});

type Props = { title: string; topics: FirstAidTopic[]; action?: LinkAction };

export function TopicSection({ title, topics, action }: Props) {
  return (
    <Section title={title} action={action}>
      <ListGroup>
        {topics.map((topic) => (
          <TopicRow key={topic.id} topic={topic} />
        ))}
      </ListGroup>
    </Section>
  );
}
