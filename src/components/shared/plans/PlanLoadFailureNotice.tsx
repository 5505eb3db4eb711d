import { useServices } from '../../../hooks/useServices';
import { Notice } from '../../ui';

export function PlanLoadFailureNotice() {
  const { loadPlans } = useServices().plans;
  return (
    <Notice
      tone="danger"
      title="Your plans couldn’t be loaded"
      message="Nothing has been changed."
      action={{ label: 'Reload', onPress: loadPlans }}
    />
  );
}
