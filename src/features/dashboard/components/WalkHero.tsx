import { RecordingNotice } from '../../../components/shared/recording/RecordingNotice';
import { useRecording } from '../../../hooks/useRecording';
import { useStartPlannedWalk } from '../../../hooks/useStartPlannedWalk';
import { LiveWalkCard } from './LiveWalkCard';
import { StartWalkCard } from './StartWalkCard';

/** The Dashboard's hero card: the walk in progress, or else the Start button. */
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
