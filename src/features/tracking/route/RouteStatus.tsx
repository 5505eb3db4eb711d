import { useStore } from 'zustand';
import { RouteLoadFailureNotice } from '../../../components/shared/plans/RouteLoadFailureNotice';
import { Notice } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import type { Recording } from '../../../store/recordingStore';
import { OffRouteNotice } from './OffRouteNotice';
import { RemainingRoute } from './RemainingRoute';

/** The progress along the plan's route. Renders nothing for a walk without one. */
export function RouteStatus({ recording }: { recording: Recording }) {
  const guidance = useStore(useServices().guidance.store, (state) => state.guidance);
  const { walk, bestFix } = recording;

  if (!guidance) return walk.planId !== null && <RouteLoadFailureNotice planId={walk.planId} />;

  const { status } = guidance.progress;
  if (status === 'finished') {
    return (
      <Notice
        tone="accent"
        icon={{ material: 'flag-checkered' }}
        message="You’ve reached the end of your route."
      />
    );
  }

  // The remaining stats are measured from the last on-route position, so they are stale when off route.
  if (status === 'offRoute') return <OffRouteNotice index={guidance.index} fix={bestFix} />;
  return <RemainingRoute guidance={guidance} recording={recording} />;
}
