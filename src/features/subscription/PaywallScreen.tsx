import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { BenefitList } from './components/BenefitList';
import { CheckoutPanel } from './components/CheckoutPanel';
import { PaywallHeader } from './components/PaywallHeader';
import { PaywallLinks } from './components/PaywallLinks';

export function PaywallScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style="light" />}
      <PaywallHeader />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <View style={styles.body}>
          <BenefitList />
          <CheckoutPanel />
        </View>
        <PaywallLinks />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.cardGap },
});
