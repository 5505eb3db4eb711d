import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, ICON_BUTTON_SIZE, IconButton } from '../../../components/ui';
import type { Walk } from '../../../domain/walks/walk';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeContext';
import { WalkMenu } from './WalkMenu';

/** Excludes the top safe-area inset. */
export const WALK_HEADER_HEIGHT = ICON_BUTTON_SIZE + 2 * SPACING.cardGap;

const FADE_SCROLL_DISTANCE = 24;

type Props = { walk: Walk; mapHeight: number; scrollY: SharedValue<number>; onRename: () => void };

function useFadeInStyle(scrollY: SharedValue<number>, startY: number) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [startY, startY + FADE_SCROLL_DISTANCE], [0, 1], 'clamp'),
  }));
}

/** Overlays the map. Its background and title fade in as the map scrolls out of view. */
export function WalkHeader({ walk, mapHeight, scrollY, onRename }: Props) {
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const height = top + WALK_HEADER_HEIGHT;
  const backgroundStyle = useFadeInStyle(scrollY, mapHeight - height - FADE_SCROLL_DISTANCE);
  const titleStyle = useFadeInStyle(scrollY, mapHeight - height + FADE_SCROLL_DISTANCE);

  return (
    <View style={[styles.header, { height, paddingTop: top }]}>
      <Animated.View style={[styles.background, { backgroundColor: colors.page }, backgroundStyle]} />
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigation.goBack} />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <AppText variant="heading" align="center" numberOfLines={1}>
          {walk.title}
        </AppText>
      </Animated.View>
      <WalkMenu walk={walk} onRename={onRename} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  background: { position: 'absolute', inset: 0 },
  title: { flex: 1, paddingHorizontal: 12 },
});
