import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/format';
import { AppText, Card, IconBadge, ProgressBar } from '../ui';

export function FileProgressCard({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon="document-text-outline" />
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" align="right" style={styles.percent}>
          {formatPercent(fraction)}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} accessibilityLabel="Progress" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  percent: { minWidth: 40 },
});
