import { useIsLocked } from '../../../hooks/useIsLocked';
import { useIsWalkInProgress } from '../../../hooks/useRecording';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { Button, Notice, Sheet, useSheet } from '../../ui';

export function PhotoUpgradeSheet({ onClose }: { onClose: () => void }) {
  const navigation = useRootNavigation();
  const sheet = useSheet(onClose);
  const isLocked = useIsLocked();
  const isWalkInProgress = useIsWalkInProgress();

  async function openPaywall() {
    if (await sheet.close()) navigation.navigate('Paywall');
  }

  return (
    <Sheet
      controller={sheet}
      title="Photos come with Fellmark Plus"
      message="Keep photos with each walk, pinned to where you took them. They stay on this phone."
    >
      {isWalkInProgress && (
        <Notice tone="accent" icon="walk" message="Your walk carries on while you look." />
      )}
      <Button label={isLocked ? 'Unlock to see Fellmark Plus' : 'See Fellmark Plus'} onPress={openPaywall} />
      <Button label="Not now" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
