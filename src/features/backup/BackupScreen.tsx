import { useStore } from 'zustand';
import { FactList } from '../../components/shared/FactList';
import { HeroMessage } from '../../components/shared/HeroMessage';
import { Button, IconBadge, ListGroup, ListRow, Notice, Section, StackScreen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { BACKUP_FACTS } from './backupText';
import { BackupSheet } from './components/BackupSheet';

export function BackupScreen() {
  const { backup, recording } = useServices();
  const step = useStore(backup.store, (state) => state.step);
  const isRecording = useStore(recording.store, (state) => state.recording !== null);

  return (
    <StackScreen title="Back up and restore">
      <HeroMessage
        label="Backup"
        title="Your logbook in one file"
        message="Your walks, photos and plans are only on this phone. Keep a safe copy."
      >
        <Button label="Make a backup" icon="archive-outline" onPress={backup.createBackup} />
      </HeroMessage>
      {isRecording && (
        <Notice message="The walk you’re recording won’t be in a backup until you finish it." />
      )}
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="download-outline" />}
          title="Restore from a backup"
          subtitle="Choose the file you saved"
          onPress={backup.restoreBackup}
        />
      </ListGroup>
      <Section title="Good to know">
        <FactList facts={BACKUP_FACTS} />
      </Section>
      {step && <BackupSheet step={step} />}
    </StackScreen>
  );
}
