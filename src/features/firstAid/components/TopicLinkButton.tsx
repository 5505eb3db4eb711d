import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import type { TopicLink } from '../../../domain/firstAid/findTopicLinks';
import { getFirstAidTopic } from '../../../domain/firstAid/firstAidTopics';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { getTopicBadge } from '../topicAppearance';

/** Rendered under the step that names the topic: an inline link would be too small a touch target. */
export function TopicLinkButton({ label, topicId }: TopicLink) {
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const { icon, tone } = getTopicBadge(getFirstAidTopic(topicId));
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      hitSlop={4}
      onPress={() => navigation.push('FirstAidTopic', { topicId })}
      style={[styles.link, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="secondaryBold" color={tone} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: RADII.capsule,
  },
  label: { flexShrink: 1 },
});
