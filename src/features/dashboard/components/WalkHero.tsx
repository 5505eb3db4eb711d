import { RecordingNotice } from '../../../components/shared/RecordingNotice';
import { useRecording } from '../../../hooks/useRecording';
import { useStartWalk } from '../../../hooks/useStartWalk';
import { LiveWalkCard } from './LiveWalkCard';
import { StartWalkCard } from './StartWalkCard';

/** The walk in progress, or the way to start one. */
export function WalkHero() {
  const recording = useRecording();
  const { startWalk, startSheets } = useStartWalk();
  return (
    <>
      {recording ? <LiveWalkCard recording={recording} /> : <StartWalkCard onStart={startWalk} />}
      {recording && <RecordingNotice recording={recording} />}
      {startSheets}
    </>
  );
}
