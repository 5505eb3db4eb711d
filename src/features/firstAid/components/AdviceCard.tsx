import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components/ui';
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
              <AdviceText text={item} />
              {renderItemFooter?.(item)}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Renders each "call 999" in bold, so that it can be found without reading every step. */
function AdviceText({ text }: { text: string }) {
  return (
    <AppText>
      {text.split(EMERGENCY_CALL_PATTERN).map((part, index) =>
        EMERGENCY_CALL_PATTERN.test(part) ? (
          <AppText key={index} variant="bodyBold">
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  item: { flexDirection: 'row', gap: 10 },
  marker: { minWidth: 18 },
  content: { flex: 1, gap: 8 },
});
