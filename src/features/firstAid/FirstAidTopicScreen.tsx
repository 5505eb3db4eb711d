import { AppText, StackScreen } from '../../components/ui';
import { GENERAL_ADVICE } from '../../domain/firstAid/content/sharedText';
import { findTopicLinks } from '../../domain/firstAid/findTopicLinks';
import { getFirstAidTopic } from '../../domain/firstAid/firstAidTopics';
import type { RootScreenProps } from '../../types/navigation';
import { AdviceCard } from './components/AdviceCard';
import { Disclaimer } from './components/Disclaimer';
import { EmergencyCall } from './components/EmergencyCall';
import { TopicLinkButton } from './components/TopicLinkButton';

export function FirstAidTopicScreen({ route }: RootScreenProps<'FirstAidTopic'>) {
  const topic = getFirstAidTopic(route.params.topicId);

  function renderLinks(step: string) {
    return findTopicLinks(step, topic).map((link) => <TopicLinkButton key={link.topicId} {...link} />);
  }

  return (
    <StackScreen title={topic.title} banner={<Disclaimer />} footer={<EmergencyCall />}>
      <AdviceCard title="Signs" color="textPrimary" bullet="•" items={topic.signs} />
      <AdviceCard title="Do" color="accent" items={topic.do} renderItemFooter={renderLinks} />
      <AdviceCard title="Don’t" color="danger" bullet="×" items={topic.dont} />
      <AppText variant="secondary" align="center">
        {GENERAL_ADVICE}
      </AppText>
    </StackScreen>
  );
}
