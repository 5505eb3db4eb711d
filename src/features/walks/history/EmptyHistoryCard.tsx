import { IllustratedCard } from '../../../components/shared/IllustratedCard';
import { BackToWalkButton } from '../../../components/shared/recording/BackToWalkButton';
import { Button, StateMessage } from '../../../components/ui';
import { useIsWalkInProgress } from '../../../hooks/useRecording';
import { useStartPlannedWalk } from '../../../hooks/useStartPlannedWalk';

export function EmptyHistoryCard({ onImport }: { onImport: () => void }) {
  const isWalkInProgress = useIsWalkInProgress();
  const { startTodaysWalk, startSheets } = useStartPlannedWalk();
  return (
    <IllustratedCard>
      <StateMessage
        title="Your walks will appear here."
        message="Each one keeps its route, its climb and your notes, on this phone only."
      >
        {isWalkInProgress ? (
          <BackToWalkButton />
        ) : (
          <Button label="Record your first walk" icon="play" onPress={startTodaysWalk} />
        )}
        <Button label="Import a GPX file" variant="outline" icon="download-outline" onPress={onImport} />
      </StateMessage>
      {startSheets}
    </IllustratedCard>
  );
}
