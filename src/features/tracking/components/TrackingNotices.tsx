import { RecordingNotice } from '../../../components/shared/recording/RecordingNotice';
import { Notice } from '../../../components/ui';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { useServices } from '../../../hooks/useServices';
import type { Recording } from '../../../store/recordingStore';

export function TrackingNotices({ recording }: { recording: Recording }) {
  const { links } = useServices().platform;
  const access = useLocationAccess();

  return (
    <>
      <RecordingNotice recording={recording} />
      {access === 'whileUsing' && (
        <Notice
          message="Tracking may stop when locked."
          action={{ label: 'Settings', onPress: () => links.openAppSettings() }}
        />
      )}
    </>
  );
}
