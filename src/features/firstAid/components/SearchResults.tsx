import { Card, IconBadge, ListGroup, ListRow, Section, StateMessage } from '../../../components/ui';
import { FIRST_AID_GROUPS, type FirstAidGroup } from '../../../domain/firstAid/firstAidTopic';
import { searchFirstAidTopics } from '../../../domain/firstAid/searchFirstAidTopics';
import { formatCount } from '../../../domain/format';
import { GROUP_BADGES } from '../topicAppearance';
import { EmergencyCall } from './EmergencyCall';
import { TopicSection } from './TopicSection';

type Props = {
  query: string;
  /** Clears the search and lists the topics of `group`, or every topic when it is null. */
  onBrowse: (group: FirstAidGroup | null) => void;
};

export function SearchResults({ query, onBrowse }: Props) {
  const topics = searchFirstAidTopics(query);
  const clearAction = { label: 'Clear search', onPress: () => onBrowse(null) };
  const title = formatCount(topics.length, 'match', 'matches');

  if (topics.length > 0) return <TopicSection title={title} topics={topics} action={clearAction} />;
  return (
    <>
      <Card>
        <StateMessage
          title="No topic matches"
          message="Try another word, or choose a group below. If someone is badly hurt or ill, call now."
        />
      </Card>
      <EmergencyCall />
      <Section title="Groups" action={clearAction}>
        <ListGroup>
          {FIRST_AID_GROUPS.map((group) => (
            <ListRow
              key={group}
              title={group}
              leading={<IconBadge {...GROUP_BADGES[group]} />}
              onPress={() => onBrowse(group)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
