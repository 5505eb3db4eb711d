import { useStore } from 'zustand';
import { formatAccuracy, formatDate, formatTime } from '../../../domain/format';
import { formatFixAge } from '../../../domain/position/positionText';
import type { LocationFix } from '../../../domain/track';
import { useAccessProblem } from '../../../hooks/useAccessProblem';
import { useAssessedFix } from '../../../hooks/useAssessedFix';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import type { Recording } from '../../../store/recordingStore';
import { Notice } from '../../ui';

/** Shows the highest-priority reason why the walk is not being recorded or saved, if there is one. */
export function RecordingNotice({ recording }: { recording: Recording }) {
  const { walk, bestFix, hasUnsavedData, interruptedAtMs } = recording;
  const { store, refreshRecording } = useServices().recording;
  const haveUpdatesFailed = useStore(store, (state) => state.haveUpdatesFailed);
  const accessProblem = useAccessProblem(useLocationAccess());
  const units = useUnits();
  const retryAction = { label: 'Try again', onPress: refreshRecording };

  if (hasUnsavedData) {
    return (
      <Notice
        tone="danger"
        title="Your walk isn’t being saved"
        message="Free some space, and leave Fellmark running."
        action={retryAction}
      />
    );
  }
  if (accessProblem) {
    return (
      <Notice
        tone="danger"
        title="Not recording"
        message={`${accessProblem.title}.`}
        action={accessProblem.action}
      />
    );
  }
  if (interruptedAtMs !== null) {
    const stopTime = `${formatTime(interruptedAtMs, units)} on ${formatDate(interruptedAtMs, 'short')}`;
    return (
      <Notice
        title={`Recording stopped at ${stopTime}`}
        message="Finish to save the walk up to then, or resume from here."
      />
    );
  }
  if (walk.status === 'paused') {
    return <Notice icon="pause-circle" message="Nothing is recorded until you resume." />;
  }
  if (haveUpdatesFailed) {
    return (
      <Notice
        tone="danger"
        title="GPS wouldn’t start"
        message="Your route may not be recording."
        action={retryAction}
      />
    );
  }
  return <SignalNotice fix={bestFix} />;
}

function SignalNotice({ fix }: { fix: LocationFix | null }) {
  const position = useAssessedFix(fix);
  const units = useUnits();
  if (!position) {
    return (
      <Notice
        tone="accent"
        icon="locate"
        message="Your route starts with the first GPS fix. A clear view of the sky helps."
      />
    );
  }
  if (position.isStale) {
    return (
      <Notice
        title="No GPS signal"
        message={`The last fix was ${formatFixAge(position.ageS)}. Recording carries on when it returns.`}
      />
    );
  }
  if (position.isInaccurate) {
    return (
      <Notice
        title="GPS is too weak to record"
        message={`Accuracy is ${formatAccuracy(position.fix.hAccM, units)}. A clear view of the sky helps.`}
      />
    );
  }
  return null;
}
