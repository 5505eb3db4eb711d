import { StyleSheet, View } from 'react-native';
import { TextLink } from '../../../components/ui';
import { useOpenPage } from '../../../hooks/useOpenPage';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';

export function PaywallLinks() {
  const { legalUrls } = useServices().platform;
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const openPage = useOpenPage();

  return (
    <View style={styles.links}>
      <TextLink label={isRestoring ? 'Restoring…' : 'Restore'} onPress={restorePurchases} />
      <TextLink label="Terms" onPress={() => openPage(legalUrls.terms)} />
      <TextLink label="Privacy" onPress={() => openPage(legalUrls.privacy)} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 28,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 15,
  },
});
