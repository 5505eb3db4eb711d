import { useState } from 'react';
import { Button, Notice } from '../../../components/ui';
import { formatFileSize } from '../../../domain/format';
import type { BackupStep } from '../../../store/backupStore';
import { describeOmissions } from '../backupText';
import { ItemCountsCard } from './ItemCountsCard';

/** Remains visible after the share sheet closes, because the system does not report whether the file was saved. */
export function WrittenBackup({ step }: { step: Extract<BackupStep, { status: 'written' }> }) {
  const { file, fileName, sizeBytes, report } = step;
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const omissions = describeOmissions(report);

  function shareFile() {
    setHasShareFailed(false);
    file.share().catch(() => setHasShareFailed(true));
  }

  return (
    <>
      <ItemCountsCard
        icon="archive-outline"
        title={fileName}
        subtitle={formatFileSize(sizeBytes)}
        counts={report.included}
      />
      {omissions !== '' && <Notice title="Not everything could be read" message={omissions} />}
      {hasShareFailed && <Notice tone="danger" message="Couldn’t open the share sheet. Try again." />}
      <Button label="Save or send" icon="share-outline" onPress={shareFile} />
    </>
  );
}
