import type { ReactNode, Ref } from 'react';
import { type ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/layout';
import { AppText, MaxFontScaleContext } from './AppText';
import { ICON_BUTTON_SIZE, IconButton } from './IconButton';
import { Page, PageScrollView } from './Page';

/** At 200%, a banner and a footer together would leave a small screen almost no room to scroll. */
const FIXED_BAR_MAX_FONT_SCALE = 1.4;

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
      {banner && <FixedBar style={styles.banner}>{banner}</FixedBar>}
      <PageScrollView ref={scrollViewRef} contentContainerStyle={!footer && bottomStyle}>
        {children}
      </PageScrollView>
      {footer && <FixedBar style={[styles.footer, bottomStyle]}>{footer}</FixedBar>}
    </Page>
  );
}

function FixedBar(viewProps: ViewProps) {
  return (
    <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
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
  banner: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
  footer: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.cardGap },
});
