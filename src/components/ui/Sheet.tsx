import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';

/**
 * Controls a Sheet, which presents itself when mounted. `onClose` must unmount the calling component.
 * Await `close` before navigating or opening another sheet or system dialog: iOS presents one at a time.
 */
export function useSheet(onClose: () => void) {
  const sheetRef = useRef<TrueSheet>(null);
  const isClosingRef = useRef(false);

  // On iOS a sheet that is unmounted while presented, as when the app locks, stays on screen as a snapshot.
  useLayoutEffect(
    () => () => {
      if (!isClosingRef.current) sheetRef.current?.dismiss(false).catch(() => undefined);
    },
    [],
  );

  return {
    attachSheet(sheet: TrueSheet | null): void {
      sheetRef.current = sheet;
    },
    handleDismiss(): void {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      onClose();
    },
    /** Resolves to true once closed, or at once to false for a repeated call, such as a double tap. */
    async close(): Promise<boolean> {
      if (isClosingRef.current) return false;
      isClosingRef.current = true;
      await sheetRef.current?.dismiss();
      onClose();
      return true;
    },
  };
}

type Props = {
  controller: ReturnType<typeof useSheet>;
  title: string;
  message?: string;
  /** False blocks the swipe, the backdrop and Android's Back, for a sheet that holds unsaved text. */
  isDismissible?: boolean;
  children: ReactNode;
};

export function Sheet({
  controller: { attachSheet, handleDismiss },
  title,
  message,
  isDismissible = true,
  children,
}: Props) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <TrueSheet
      ref={attachSheet}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={24}
      backgroundColor={colors.page}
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
