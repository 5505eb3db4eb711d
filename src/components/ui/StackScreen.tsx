import type { ReactNode, Ref } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { FixedBar } from './FixedBar';
import { ICON_BUTTON_SIZE, IconButton } from './IconButton';
import { Page, PageScrollView } from './Page';

type Props = {
  title: string;
  action?: ReactNode;
  /** Stays fixed under the header. */
  banner?: ReactNode;
  /** Stays fixed above the home bar or the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** The frame of a pushed screen: Back, a centered title and a scrolling column of cards. */
export function StackScreen({ title, action, banner, footer, scrollViewRef, children }: Props) {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const bottomStyle = { paddingBottom: insets.bottom + SPACING.cardGap };
  return (
    <Page>
      <View style={styles.header}>
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigation.goBack} />
        <AppText role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {banner && <FixedBar>{banner}</FixedBar>}
      <PageScrollView
        ref={scrollViewRef}
        contentContainerStyle={[Boolean(banner) && styles.belowBanner, !footer && bottomStyle]}
      >
        {children}
      </PageScrollView>
      {footer && <FixedBar style={[styles.footer, bottomStyle]}>{footer}</FixedBar>}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.cardGap,
  },
  title: { flex: 1 },
  action: { minWidth: ICON_BUTTON_SIZE },
  belowBanner: { paddingTop: SPACING.cardGap },
  footer: { paddingTop: 4 },
});
