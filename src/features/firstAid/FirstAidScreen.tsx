import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { LargeTitle, Page, PageScrollView, TextField } from '../../components/ui';
import { FIRST_AID_GROUPS, type FirstAidGroup } from '../../domain/firstAid/firstAidTopic';
import { FIRST_AID_TOPICS } from '../../domain/firstAid/firstAidTopics';
import { MAX_QUERY_LENGTH } from '../../domain/firstAid/searchFirstAidTopics';
import { SPACING } from '../../theme/layout';
import { Disclaimer } from './components/Disclaimer';
import { SearchResults } from './components/SearchResults';
import { TopicSection } from './components/TopicSection';

export function FirstAidScreen() {
  const scrollViewRef = useRef<ScrollView>(null);
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<FirstAidGroup | null>(null);

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    setSelectedGroup(null);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function browseGroup(group: FirstAidGroup | null) {
    changeQuery('');
    setSelectedGroup(group);
    Keyboard.dismiss();
  }

  const visibleGroups = selectedGroup ? [selectedGroup] : FIRST_AID_GROUPS;
  const showAllAction = selectedGroup ? { label: 'Show all', onPress: () => browseGroup(null) } : undefined;

  return (
    <Page>
      <View style={styles.header}>
        <LargeTitle title="First aid" />
        <TextField
          isLabelHidden
          label="Search first aid"
          placeholder="Search a sign or injury"
          icon="search-outline"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={changeQuery}
        />
      </View>
      <PageScrollView ref={scrollViewRef} onScrollBeginDrag={Keyboard.dismiss}>
        {query.trim() === '' ? (
          visibleGroups.map((group) => (
            <TopicSection
              key={group}
              title={group}
              topics={FIRST_AID_TOPICS.filter((topic) => topic.group === group)}
              action={showAllAction}
            />
          ))
        ) : (
          <SearchResults query={query} onBrowse={browseGroup} />
        )}
        <Disclaimer />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
