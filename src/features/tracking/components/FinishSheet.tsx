import { Button, Sheet, useSheet } from '../../../components/ui';
import { formatCounts, formatDistance, formatDuration, type Units } from '../../../domain/format';
import { useUnits } from '../../../hooks/useUnits';
import { useWalkPhotos } from '../../../hooks/useWalkPhotos';
import type { Recording } from '../../../store/recordingStore';

/** A shorter distance can be GPS drift alone. */
const MIN_WALK_DISTANCE_M = 20;

type Props = {
  recording: Recording;
  /** `onSave` and `onDiscard` run after the sheet has closed. */
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

function describeWalk({ track: { stats } }: Recording, units: Units): string {
  return `You’ve walked ${formatDistance(stats.distanceM, units)} in ${formatDuration(stats.movingS)}. Recording stops, and the walk is saved to your history.`;
}

function describeEmptyWalk({ marks }: Recording, photoCount: number): string {
  const contents = formatCounts({ mark: marks.length, photo: photoCount });
  const warning = contents && ` Discarding it also deletes your ${contents}.`;
  return `This walk has no distance yet.${warning}`;
}

export function FinishSheet({ recording, onSave, onDiscard, onClose }: Props) {
  const sheet = useSheet(onClose);
  const units = useUnits();
  const { photos } = useWalkPhotos(recording.walk.id);
  const hasDistance = recording.track.stats.distanceM >= MIN_WALK_DISTANCE_M;

  async function closeAndRun(action: () => void) {
    if (await sheet.close()) action();
  }

  return (
    <Sheet
      controller={sheet}
      title={hasDistance ? 'Finish this walk?' : 'Discard this walk?'}
      message={hasDistance ? describeWalk(recording, units) : describeEmptyWalk(recording, photos.length)}
    >
      {hasDistance ? (
        <Button label="Finish and save" icon="flag" onPress={() => closeAndRun(onSave)} />
      ) : (
        <>
          <Button label="Discard walk" variant="danger" onPress={() => closeAndRun(onDiscard)} />
          <Button label="Save anyway" variant="outline" onPress={() => closeAndRun(onSave)} />
        </>
      )}
      <Button label="Keep walking" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
