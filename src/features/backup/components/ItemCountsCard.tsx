import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, IconBadge, type IconName, StatGrid } from '../../../components/ui';
import type { ItemCounts } from '../../../domain/backup/backupReport';
import { formatNumber } from '../../../domain/format';

type Props = { icon: IconName; title: string; subtitle: string; counts: ItemCounts };

function buildStat(count: number, noun: string) {
  return { label: count === 1 ? noun : `${noun}s`, value: formatNumber(count) };
}

export function ItemCountsCard({ icon, title, subtitle, counts }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={icon} />
        <View style={styles.titles}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
      </View>
      <Divider />
      <StatGrid
        stats={[
          buildStat(counts.walkCount, 'Walk'),
          buildStat(counts.photoCount, 'Photo'),
          buildStat(counts.planCount, 'Plan'),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
