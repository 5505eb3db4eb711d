import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, EmphasizedText } from '../../../components/ui';
import type { ColorToken } from '../../../theme/palettes';

const EMERGENCY_CALL_PATTERN = /(call 999)/i;

type Props = {
  title: string;
  color: ColorToken;
  items: string[];
  /** Without it, the items are numbered. */
  bullet?: string;
  renderItemFooter?: (item: string) => ReactNode;
};

export function AdviceCard({ title, color, items, bullet, renderItemFooter }: Props) {
  return (
    <Card>
      <AppText role="heading" variant="heading" color={color}>
        {title}
      </AppText>
      <View role="list" style={styles.list}>
        {items.map((item, index) => (
          <View key={item} role="listitem" style={styles.item}>
            <AppText aria-hidden variant="bodyBold" color={color} align="center" style={styles.marker}>
              {bullet ?? index + 1}
            </AppText>
            <View style={styles.content}>
              <EmphasizedText text={item} pattern={EMERGENCY_CALL_PATTERN} />
              {renderItemFooter?.(item)}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  item: { flexDirection: 'row', gap: 10 },
  marker: { minWidth: 18 },
  content: { flex: 1, gap: 8 },
});
