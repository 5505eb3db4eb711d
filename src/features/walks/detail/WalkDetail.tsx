import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { TextEntrySheet } from '../../../components/shared/TextEntrySheet';
import { UpgradeCard } from '../../../components/shared/UpgradeCard';
import type { GradientBand } from '../../../domain/track';
import { MAX_TITLE_LENGTH, type Walk } from '../../../domain/walks/walk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { WalkAnalysis } from '../analysis/WalkAnalysis';
import { MarkList } from '../marks/MarkList';
import { PhotoSection } from '../photos/PhotoSection';
import { ContentStatusMessage } from './ContentStatusMessage';
import { SafelyDownCard } from './SafelyDownCard';
import { useWalkContent } from './useWalkContent';
import { WalkHeader } from './WalkHeader';
import { type CursorState, WalkMap } from './WalkMap';
import { WalkOverview } from './WalkOverview';

/** Leaves room for the profile on the same screen, so that its cursor is visible on the map. */
const MAP_HEIGHT_RATIO = 0.44;
const MIN_MAP_HEIGHT = 320;

export function WalkDetail({ walk }: { walk: Walk }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const mapHeight = Math.max(MIN_MAP_HEIGHT, Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO));
  const { walks } = useServices();
  const { isSubscriber } = useEntitlement();
  const { status, analysis, marks, loadContent, saveMark, deleteMark } = useWalkContent(walk.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const [highlightedBand, setHighlightedBand] = useState<GradientBand | null>(null);
  // Neither the cursor nor the scroll offset is React state, so a drag does not render this component.
  const [cursorStore] = useState(() => createStore<CursorState>(() => ({ distanceM: null })));
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const startRenaming = () => setIsRenaming(true);

  return (
    <View style={styles.page}>
      <WalkHeader walk={walk} mapHeight={mapHeight} scrollY={scrollY} onRename={startRenaming} />
      <Animated.ScrollView onScroll={handleScroll} keyboardShouldPersistTaps="handled">
        <WalkMap
          walk={walk}
          analysis={analysis}
          marks={marks}
          highlightedBand={highlightedBand}
          cursorStore={cursorStore}
          height={mapHeight}
        />
        <View style={[styles.cards, { paddingBottom: insets.bottom + SPACING.gutter }]}>
          <SafelyDownCard planId={walk.planId} />
          <WalkOverview walk={walk} onRename={startRenaming} />
          <ContentStatusMessage status={status} onRetry={loadContent} />
          {analysis && isSubscriber && (
            <WalkAnalysis
              analysis={analysis}
              marks={marks}
              highlightedBand={highlightedBand}
              onHighlightBand={setHighlightedBand}
              onCursorChange={(distanceM) => cursorStore.setState({ distanceM })}
            />
          )}
          {analysis && !isSubscriber && (
            <UpgradeCard
              title="See where the climbing was"
              message="Adds this walk’s elevation profile, its time and distance in each gradient band, how you did against Naismith’s rule, and your photos."
            />
          )}
          <PhotoSection walkId={walk.id} />
          <MarkList marks={marks} onSave={saveMark} onDelete={deleteMark} />
        </View>
      </Animated.ScrollView>
      {isRenaming && (
        <TextEntrySheet
          draftKey={walk.id}
          title="Rename walk"
          label="Title"
          initialText={walk.title}
          maxLength={MAX_TITLE_LENGTH}
          blankTextError="Give the walk a title."
          onSave={(title) => walks.renameWalk(walk.id, title)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    cards: { gap: SPACING.cardGap, padding: SPACING.gutter },
  });
