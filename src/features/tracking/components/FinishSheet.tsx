import { WalkStatGrid } from '../../../components/shared/walks/WalkStatGrid';
import { Button, Card, Sheet, useSheet } from '../../../components/ui';
import { formatCounts } from '../../../domain/format';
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

function describeEmptyWalk({ marks }: Recording, photoCount: number): string {
  const contents = formatCounts({ mark: marks.length, photo: photoCount });
  const warning = contents && ` Discarding it also deletes your ${contents}.`;
  return `This walk has no distance yet.${warning}`;
}

export function FinishSheet({ recording, onSave, onDiscard, onClose }: Props) {
  const sheet = useSheet(onClose);
  const { photos } = useWalkPhotos(recording.walk.id);
  const hasDistance = recording.track.stats.distanceM >= MIN_WALK_DISTANCE_M;

  async function runAfterClosing(action: () => void) {
    if (await sheet.close()) action();
  }

  return (
    <Sheet
      controller={sheet}
      title={hasDistance ? 'Finish this walk?' : 'Discard this walk?'}
      message={
        hasDistance ? 'It will be saved to your history.' : describeEmptyWalk(recording, photos.length)
      }
    >
      {hasDistance ? (
        <>
          <Card>
            <WalkStatGrid stats={recording.track.stats} />
          </Card>
          <Button label="Finish and save" icon="flag" onPress={() => runAfterClosing(onSave)} />
        </>
      ) : (
        <>
          <Button label="Discard walk" variant="danger" onPress={() => runAfterClosing(onDiscard)} />
          <Button label="Save anyway" variant="outline" onPress={() => runAfterClosing(onSave)} />
        </>
      )}
      <Button label="Keep walking" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
