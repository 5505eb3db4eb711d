import { useStore } from 'zustand';
import { ReadFailureCard } from '../../../components/shared/ReadFailureCard';
import { useServices } from '../../../hooks/useServices';

/** Renders nothing unless reading the last walk or the walk in progress has failed. */
export function WalkLoadFailureCard() {
  const { recording, walks } = useServices();
  const hasLastWalkFailed = useStore(walks.store, (state) => state.latestStatus === 'failed');
  const hasRecordingFailed = useStore(recording.store, (state) => state.status === 'failed');
  if (!hasLastWalkFailed && !hasRecordingFailed) return null;

  const retryLoading = () => Promise.all([walks.loadLatestWalk(), recording.refreshRecording()]);
  return <ReadFailureCard title="Your walks couldn’t be loaded" onRetry={retryLoading} />;
}
