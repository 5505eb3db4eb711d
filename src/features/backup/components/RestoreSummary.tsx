import { Notice } from '../../../components/ui';
import type { RestoreReport } from '../../../domain/backup/backupReport';
import { formatItemCounts } from '../backupText';
import { ItemCountsCard } from './ItemCountsCard';

export function RestoreSummary({ report }: { report: RestoreReport }) {
  const hasAddedItems = formatItemCounts(report.added) !== '';
  const blockedItems = formatItemCounts(report.blocked);
  return (
    <>
      {hasAddedItems && (
        <ItemCountsCard
          icon="download-outline"
          title="Added to this phone"
          subtitle="Nothing was overwritten"
          counts={report.added}
        />
      )}
      {blockedItems !== '' && (
        <Notice
          title={`${blockedItems} not restored`}
          message="This phone has its own copy, which can’t be read. Keep your backup, and check for an update to Fellmark."
        />
      )}
    </>
  );
}
