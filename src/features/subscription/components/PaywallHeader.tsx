import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, ContourBackdrop, IconButton } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { SPACING } from '../../../theme/layout';
import { ThemeContext, useTheme } from '../../../theme/ThemeContext';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { ProfileIllustration } from './ProfileIllustration';

export function PaywallHeader() {
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.hero }}>
      <ThemeContext value="dark">
        <ContourBackdrop />
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="label" color="accent">
              Fellmark Plus
            </AppText>
            <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
              See where the{isCompact ? ' ' : '\n'}effort went
            </AppText>
          </View>
          <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
        </View>
        <ProfileIllustration height={isCompact ? 52 : 112} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.cardGap },
  titles: { flex: 1, paddingTop: 4 },
});
