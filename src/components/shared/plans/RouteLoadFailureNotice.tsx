import { usePlanRoute } from '../../../hooks/usePlanRoute';
import { useServices } from '../../../hooks/useServices';
import { Notice } from '../../ui';

/** Renders nothing unless the plan's route failed to load. */
export function RouteLoadFailureNotice({ planId }: { planId: string }) {
  const { routes } = useServices();
  const { status } = usePlanRoute(planId);
  if (status !== 'failed') return null;
  return (
    <Notice
      message="This plan’s route couldn’t be loaded."
      action={{ label: 'Try again', onPress: () => routes.loadRoute(planId) }}
    />
  );
}
