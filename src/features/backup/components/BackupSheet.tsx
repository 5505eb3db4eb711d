import { useEffect } from 'react';
import { FileProgressCard } from '../../../components/shared/FileProgressCard';
import { Button, Notice, Sheet, useSheet } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import type { BackupStep } from '../../../store/backupStore';
import { describeRestore, PHASE_TEXT, PROBLEM_TEXT } from '../backupText';
import { RestoreSummary } from './RestoreSummary';
import { WrittenBackup } from './WrittenBackup';

/** iOS and Android suspend the app when the screen locks, which would pause the operation. */
function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices().platform;
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isEnabled, keepAwake]);
}

/** Every case returns a Sheet at the root, so that React keeps one native sheet open from step to step. */
export function BackupSheet({ step }: { step: BackupStep }) {
  const { backup } = useServices();
  const navigation = useRootNavigation();
  const sheet = useSheet(backup.clearStep);
  useKeepAwake(step.status === 'running');

  async function chooseFile() {
    if (await sheet.close()) await backup.restoreBackup();
  }

  async function openHistory() {
    if (await sheet.close()) navigation.popTo('Tabs', { screen: 'History' });
  }

  switch (step.status) {
    case 'running':
      return (
        <Sheet controller={sheet} {...PHASE_TEXT[step.phase]} isDismissible={false}>
          <FileProgressCard label={step.fileName} fraction={step.fraction} />
          <Button label="Cancel" variant="outline" onPress={backup.cancelOperation} />
        </Sheet>
      );
    case 'written':
      return (
        <Sheet
          controller={sheet}
          title="Your backup is ready to save"
          message="Put it somewhere other than this phone, such as your cloud drive or a computer."
          isDismissible={false}
        >
          <WrittenBackup step={step} />
          <Button label="Close" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
    case 'writeFailed':
      return (
        <Sheet
          controller={sheet}
          title="Couldn’t make a backup"
          message="It needs about as much free space as your walks and photos take up. Free some space and try again."
        >
          <Button label="Try again" onPress={backup.createBackup} />
          <Button label="Close" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
    case 'rejected':
      return (
        <Sheet controller={sheet} {...PROBLEM_TEXT[step.problem]}>
          <Notice tone="accent" icon="shield-checkmark" message="Nothing on this phone has changed." />
          <Button label="Choose another file" onPress={chooseFile} />
          <Button label="Close" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
    case 'restored':
      return (
        <Sheet controller={sheet} {...describeRestore(step.outcome, step.report)}>
          <RestoreSummary report={step.report} />
          {step.outcome === 'complete' ? (
            <Button label="See your walks" onPress={openHistory} />
          ) : (
            <Button label="Restore again" onPress={chooseFile} />
          )}
          <Button label="Close" variant="outline" onPress={sheet.close} />
        </Sheet>
      );
  }
}
