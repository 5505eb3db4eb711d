import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components/ui';
import { PRODUCT_LABELS } from '../../../domain/entitlement/productLabels';
import { useServices } from '../../../hooks/useServices';
import type { StoreProduct } from '../../../platform/billing';
import { SPACING } from '../../../theme/layout';
import type { Checkout } from '../useCheckout';
import { ProductOption } from './ProductOption';
import { PurchaseNote } from './PurchaseNote';

type Props = { products: StoreProduct[]; checkout: Checkout };

function describeRenewal({ id, displayPrice, isTrialEligible }: StoreProduct): string {
  const terms = `${displayPrice} ${PRODUCT_LABELS[id].period}. Renews until you cancel.`;
  return isTrialEligible ? `Then ${terms}` : terms;
}

export function PurchaseForm({ products, checkout }: Props) {
  const { haptics } = useServices().platform;
  const [selectedProduct, setSelectedProduct] = useState(products[0]);

  function selectProduct(product: StoreProduct): void {
    haptics.playFeedback('selection');
    setSelectedProduct(product);
  }

  if (!selectedProduct) return null;
  return (
    <>
      <View role="radiogroup" aria-label="Subscription length" style={styles.options}>
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product.id === selectedProduct.id}
            isDisabled={checkout.isBusy}
            onSelect={() => selectProduct(product)}
          />
        ))}
      </View>
      <View style={styles.note}>
        <PurchaseNote outcome={checkout.isBusy ? null : checkout.outcome} />
      </View>
      <Button
        label={selectedProduct.isTrialEligible ? 'Start free month' : 'Subscribe'}
        isBusy={checkout.isBusy}
        onPress={() => checkout.purchaseProduct(selectedProduct.id)}
      />
      <AppText variant="caption" align="center">
        {describeRenewal(selectedProduct)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.cardGap },
  note: { flexGrow: 1, justifyContent: 'center' },
});
