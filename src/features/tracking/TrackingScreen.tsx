import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, LoadingMessage, Page, PageScrollView, showToast, StateMessage } from '../../components/ui';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation';
import { FinishSheet } from './components/FinishSheet';
import { TrackingMap } from './components/TrackingMap';
import { TrackingPanel } from './components/TrackingPanel';

export function TrackingScreen({ navigation }: RootScreenProps<'Tracking'>) {
  const services = useServices();
  const recording = useRecording();
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const [isEnding, setIsEnding] = useState(false);

  function reportFailure(message: string) {
    setIsEnding(false);
    showToast({ tone: 'error', message });
  }

  async function saveWalk() {
    setIsEnding(true);
    try {
      const walk = await services.recording.finishWalk();
      if (!walk) return setIsEnding(false);
      services.platform.haptics.playFeedback('success');
      navigation.replace('WalkDetail', { walkId: walk.id });
    } catch {
      reportFailure('Your walk couldn’t be saved, so it’s paused. Free some space, then finish again.');
    }
  }

  async function discardWalk() {
    setIsEnding(true);
    try {
      await services.recording.discardWalk();
      navigation.goBack();
    } catch {
      reportFailure('The walk couldn’t be discarded. Try again.');
    }
  }

  if (isEnding || !recording) {
    return (
      <Page>
        <PageScrollView contentContainerStyle={styles.centered}>
          {isEnding ? (
            <LoadingMessage message="Finishing your walk…" />
          ) : (
            <StateMessage icon="flag-outline" title="No walk in progress" message="Start one from Home.">
              <Button label="Close" onPress={navigation.goBack} />
            </StateMessage>
          )}
        </PageScrollView>
      </Page>
    );
  }

  return (
    <View style={styles.screen}>
      <TrackingMap recording={recording} />
      <TrackingPanel recording={recording} onFinish={() => setIsFinishSheetOpen(true)} />
      {isFinishSheetOpen && (
        <FinishSheet
          recording={recording}
          onSave={saveWalk}
          onDiscard={discardWalk}
          onClose={() => setIsFinishSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centered: { justifyContent: 'center' },
});
