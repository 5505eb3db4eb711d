import { useEffect, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ReadFailureCard } from '../../components/shared/ReadFailureCard';
import { Card, IconButton, LargeTitle, LoadingMessage, Page, Section } from '../../components/ui';
import { formatDate } from '../../domain/format';
import { groupWalksByMonth } from '../../domain/walks/walkHistory';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';
import { GpxImportSheet } from './gpx/GpxImportSheet';
import { EmptyHistoryCard } from './history/EmptyHistoryCard';
import { WalkRow } from './history/WalkRow';
import { YearTotalsCard } from './history/YearTotalsCard';

export function HistoryScreen() {
  const { store, loadHistory } = useServices().walks;
  const { importWalk } = useServices().gpx;
  const { historyStatus, walks } = useStore(store);
  const isReady = historyStatus === 'ready';
  // Until the history is ready the store holds only some of the walks.
  const walksByMonth = useMemo(() => groupWalksByMonth(isReady ? walks : []), [isReady, walks]);
  const sections = [...walksByMonth].map(([startMs, data]) => ({ key: String(startMs), startMs, data }));

  useEffect(() => void loadHistory(), [loadHistory]);

  return (
    <Page>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeTitle
              title="History"
              action={
                <IconButton icon="download-outline" accessibilityLabel="Import GPX" onPress={importWalk} />
              }
            />
            {historyStatus === 'loading' && (
              <Card>
                <LoadingMessage message="Loading your walks…" />
              </Card>
            )}
            {historyStatus === 'failed' && (
              <ReadFailureCard title="Your walks couldn’t be loaded" onRetry={loadHistory} />
            )}
            {isReady && walks.length === 0 && <EmptyHistoryCard onImport={importWalk} />}
            <YearTotalsCard walksByMonth={walksByMonth} />
          </View>
        }
        renderSectionHeader={({ section }) => <Section title={formatDate(section.startMs, 'monthAndYear')} />}
        renderItem={({ item, index, section }) => (
          <WalkRow walk={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
        )}
      />
      <GpxImportSheet />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: 6 },
  header: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});
