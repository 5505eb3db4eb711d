import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, Card, Notice, StateMessage } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { useServices } from '../../../hooks/useServices';

export function LoadFailureCard() {
  const { recording, walks } = useServices();
  const hasLastWalkFailed = useStore(walks.store, (state) => state.latestStatus === 'failed');
  const hasRecordingFailed = useStore(recording.store, (state) => state.status === 'failed');
  if (!hasLastWalkFailed && !hasRecordingFailed) return null;

  const retryLoading = () => Promise.all([walks.loadLatestWalk(), recording.refreshRecording()]);
  return (
    <Card>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title="Your walks couldn’t be loaded"
        message="The phone’s storage didn’t answer. Nothing has been changed or deleted."
      >
        <Button label="Try again" variant="outline" onPress={retryLoading} />
      </StateMessage>
    </Card>
  );
}

export function InvalidRecordsNotice() {
  const invalidCount = useStore(useServices().invalidRecords, (state) => state.keys.size);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (invalidCount === dismissedCount) return null;
  return (
    <Notice
      title={`${formatCount(invalidCount, 'saved item')} couldn’t be read`}
      message="Nothing was deleted, and everything else has loaded."
      action={{ label: 'Dismiss', onPress: () => setDismissedCount(invalidCount) }}
    />
  );
}
