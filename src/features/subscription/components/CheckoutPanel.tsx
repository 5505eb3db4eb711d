import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, LoadingMessage, StateMessage } from '../../../components/ui';
import { useAccessDescription } from '../../../hooks/useAccessDescription';
import { useAppStoreName } from '../../../hooks/useAppStoreName';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useCheckout } from '../useCheckout';
import { useProducts } from '../useProducts';
import { PurchaseForm } from './PurchaseForm';

function StatusPanel({ action, children }: { action?: ReactNode; children: ReactNode }) {
  return (
    <>
      <Card aria-live="polite" style={styles.statusCard}>
        {children}
      </Card>
      {action}
    </>
  );
}

/** Shows the purchase form, or a status while there is nothing to buy. */
export function CheckoutPanel() {
  const navigation = useRootNavigation();
  const { isSubscriber } = useEntitlement();
  const accessDescription = useAccessDescription();
  const appStoreName = useAppStoreName();
  const { status, products, reloadProducts } = useProducts();
  const checkout = useCheckout();
  const doneButton = <Button label="Done" onPress={navigation.goBack} />;

  if (isSubscriber) {
    return (
      <StatusPanel action={doneButton}>
        <StateMessage
          icon="checkmark"
          title="You have Fellmark Plus"
          message={`${accessDescription}. The walks you’ve already done are unlocked too.`}
        />
      </StatusPanel>
    );
  }
  if (checkout.outcome === 'pending') {
    return (
      <StatusPanel action={doneButton}>
        <StateMessage
          icon="hourglass-outline"
          title="Waiting for approval"
          message={`Plus unlocks once ${appStoreName} confirms the payment. There’s no need to buy again.`}
        />
      </StatusPanel>
    );
  }
  if (checkout.outcome === 'unverified') {
    return (
      <StatusPanel
        action={<Button label="Check again" isBusy={checkout.isBusy} onPress={checkout.retryVerification} />}
      >
        <StateMessage
          icon="cloud-offline-outline"
          tone="warning"
          title="Bought, but not confirmed yet"
          message="Fellmark couldn’t reach its server, and will try again each time you open the app. You won’t be charged twice."
        />
      </StatusPanel>
    );
  }
  if (status === 'loading') {
    return (
      <StatusPanel>
        <LoadingMessage message={`Getting prices from ${appStoreName}…`} />
      </StatusPanel>
    );
  }
  if (status === 'failed') {
    return (
      <StatusPanel action={<Button label="Try again" onPress={reloadProducts} />}>
        <StateMessage
          icon="cloud-offline-outline"
          tone="warning"
          title="Prices aren’t available"
          message={`Check that you have a connection and are signed in to ${appStoreName}.`}
        />
      </StatusPanel>
    );
  }
  return <PurchaseForm products={products} checkout={checkout} />;
}

const styles = StyleSheet.create({ statusCard: { flexGrow: 1, justifyContent: 'center' } });
