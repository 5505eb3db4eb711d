import { FactRow } from '../../../components/shared/FactList';
import { Card, Divider, type IconName, StatGrid } from '../../../components/ui';
import type { ItemCounts } from '../../../domain/backup/backupReport';
import { formatNumber } from '../../../domain/format';

type Props = { icon: IconName; title: string; subtitle: string; counts: ItemCounts };

function buildStat(count: number, noun: string) {
  return { label: count === 1 ? noun : `${noun}s`, value: formatNumber(count) };
}

export function ItemCountsCard({ icon, title, subtitle, counts }: Props) {
  return (
    <Card>
      <FactRow icon={icon} title={title} message={subtitle} />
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
