import { StyleSheet, View } from 'react-native';
import { showToast, TextLink } from '../../../components/ui';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';

export function PaywallLinks() {
  const { legalUrls, links } = useServices().platform;
  const { isRestoring, restorePurchases } = useRestorePurchases();

  function openPage(url: string): void {
    links
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', message: `That page didn’t open. You can read it at ${url}` }));
  }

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
