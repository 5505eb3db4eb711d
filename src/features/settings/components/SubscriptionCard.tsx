import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, HeroCard, Icon, showToast } from '../../../components/ui';
import { useAccessDescription } from '../../../hooks/useAccessDescription';
import { useAppStoreName } from '../../../hooks/useAppStoreName';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';

export function SubscriptionCard() {
  const { entitlement, platform } = useServices();
  const { status, accessSource } = useStore(entitlement.store);
  const navigation = useRootNavigation();
  const appStoreName = useAppStoreName();
  const isLargeText = useIsLargeText();
  const description = useAccessDescription();
  const fallbackDescription =
    status === 'failed' ? 'Your status couldn’t be read. Try Restore purchases.' : 'Gradients and photos';

  function openStoreSubscriptions(): void {
    platform.billing.openManage().catch(() =>
      showToast({
        tone: 'error',
        message: `That didn’t open. Look under Subscriptions in ${appStoreName}.`,
      }),
    );
  }

  return (
    <HeroCard style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.text}>
        <AppText role="heading" variant="heading">
          Fellmark Plus
        </AppText>
        <AppText variant="secondary">{description ?? fallbackDescription}</AppText>
      </View>
      {accessSource === null && (
        <Button label="Subscribe" isCompact onPress={() => navigation.navigate('Paywall')} />
      )}
      {accessSource === 'subscription' && (
        <Button
          label="Manage"
          accessibilityLabel="Manage subscription"
          isCompact
          onPress={openStoreSubscriptions}
        />
      )}
      {accessSource === 'grant' && <Icon name="checkmark-circle" size={28} color="accent" />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14, paddingHorizontal: 16 },
  text: { flex: 1 },
});
