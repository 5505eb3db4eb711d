import { ReminderNotice } from '../../../components/shared/plans/ReminderNotice';
import { Notice } from '../../../components/ui';
import type { RestoreReport } from '../../../domain/backup/backupReport';
import { isPlanOpen } from '../../../domain/plans/planStatus';
import { usePlans } from '../../../hooks/usePlans';
import { formatItemCounts } from '../backupText';
import { ItemCountsCard } from './ItemCountsCard';

export function RestoreSummary({ report }: { report: RestoreReport }) {
  const { plans, context } = usePlans();
  // A new phone has not been asked for the notification permission yet.
  const needsReminders = report.added.planCount > 0 && plans.some((plan) => isPlanOpen(plan, context));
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
      {needsReminders && <ReminderNotice />}
    </>
  );
}
