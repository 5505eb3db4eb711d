import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import type { useSheet } from './useSheet';

type Props = {
  controller: ReturnType<typeof useSheet>;
  title: string;
  message?: string;
  /** False blocks the swipe, the backdrop and Android's Back, for a sheet that holds unsaved text. */
  isDismissible?: boolean;
  children: ReactNode;
};

export function Sheet({ controller, title, message, isDismissible = true, children }: Props) {
  const { attachSheet, handleDismiss } = controller;
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <TrueSheet
      ref={attachSheet}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={24}
      backgroundColor={colors.page}
      grabberOptions={{ color: colors.outline, adaptive: false }}
      accessibilityOptions={{ paneTitle: title }}
      dismissible={isDismissible}
      // Without a handler, Android's Back passes through a sheet that is not dismissible and leaves the screen.
      onDismissAttempt={() => undefined}
      onDidDismiss={handleDismiss}
      scrollableRef={scrollViewRef}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: SPACING.gutter, paddingTop: 28 },
});
