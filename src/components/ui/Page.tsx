import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';

/** A screen's background, clear of the status bar and the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top, backgroundColor: colors.page }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

type ScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scrolling column of cards, with the page's gutter and gaps. */
export function PageScrollView({ contentContainerStyle, ...scrollProps }: ScrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
});
