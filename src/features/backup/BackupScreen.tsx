import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  HeroCard,
  IconBadge,
  ListGroup,
  ListRow,
  Notice,
  StackScreen,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { BackupFacts } from './components/BackupFacts';
import { BackupSheet } from './components/BackupSheet';

export function BackupScreen() {
  const { backup, recording } = useServices();
  const step = useStore(backup.store, (state) => state.step);
  const isRecording = useStore(recording.store, (state) => state.recording !== null);

  return (
    <StackScreen title="Back up and restore">
      <HeroCard>
        <View style={styles.heroText}>
          <AppText variant="label" color="accent">
            Backup
          </AppText>
          <AppText role="heading" variant="headline">
            Your logbook in one file
          </AppText>
          <AppText color="textSecondary">
            Your walks, notes, photos and plans are only on this phone. Keep a copy for the day you lose or
            change it.
          </AppText>
        </View>
        <Button label="Make a backup" icon="archive-outline" onPress={backup.createBackup} />
      </HeroCard>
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
      <BackupFacts />
      {step && <BackupSheet step={step} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ heroText: { gap: 6, paddingBottom: 4 } });
