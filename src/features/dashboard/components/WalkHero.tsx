import { RecordingNotice } from '../../../components/shared/RecordingNotice';
import { useRecording } from '../../../hooks/useRecording';
import { useStartPlannedWalk } from '../../../hooks/useStartPlannedWalk';
import { LiveWalkCard } from './LiveWalkCard';
import { StartWalkCard } from './StartWalkCard';

/** The walk in progress, or the way to start one. */
export function WalkHero() {
  const recording = useRecording();
  const { startTodaysWalk, startSheets } = useStartPlannedWalk();
  return (
    <>
      {recording ? <LiveWalkCard recording={recording} /> : <StartWalkCard onStart={startTodaysWalk} />}
      {recording && <RecordingNotice recording={recording} />}
      {startSheets}
    </>
  );
}
