import { StyleSheet, View } from 'react-native';
import { AppText, Figure, Icon, Touchable } from '../../../components/ui';
import { PRODUCT_LABELS } from '../../../domain/entitlement/productLabels';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { StoreProduct } from '../../../platform/billing';
import { RADII } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';

type Props = { product: StoreProduct; isSelected: boolean; isDisabled: boolean; onSelect: () => void };

export function ProductOption({ product, isSelected, isDisabled, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { name, period } = PRODUCT_LABELS[product.id];
  const trialSuffix = product.isTrialEligible ? ', first month free' : '';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${product.displayPrice} ${period}${trialSuffix}`}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
      <View style={[styles.details, !isLargeText && styles.detailsRow]}>
        <View>
          <AppText variant="bodyBold">{name}</AppText>
          {product.isTrialEligible && <AppText variant="secondary">First month free</AppText>}
        </View>
        <View style={!isLargeText && styles.price}>
          <Figure value={product.displayPrice} />
          <AppText variant="caption">{period}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 14,
      paddingVertical: 9,
      borderRadius: RADII.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.accent },
    details: { flex: 1, gap: 8 },
    detailsRow: { flexDirection: 'row', alignItems: 'center' },
    price: { flex: 1, alignItems: 'flex-end' },
  });
