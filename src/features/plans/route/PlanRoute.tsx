import { RouteLoadFailureNotice } from '../../../components/shared/plans/RouteLoadFailureNotice';
import { showToast } from '../../../components/ui';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { usePlanRoute } from '../../../hooks/usePlanRoute';
import { useServices } from '../../../hooks/useServices';
import { PlanMap } from '../components/PlanMap';
import { DueBackSuggestion } from './DueBackSuggestion';
import { RouteCard } from './RouteCard';

/** The route's cards on Plan detail, or the map of the pin for a plan with no route. */
export function PlanRoute({ plan, isOpen }: { plan: Plan; isOpen: boolean }) {
  const { plans } = useServices();
  const { status, route } = usePlanRoute(plan.id);

  async function changeDueBack(dueBackAtMs: number) {
    const nextStep = hasContact(plan) ? ` Tell ${plan.contactName} the new time.` : '';
    await plans.changeDueBack(plan.id, dueBackAtMs).then(
      () => showToast({ message: `Due back changed.${nextStep}` }),
      () =>
        showToast({
          tone: 'error',
          message: 'The new time couldn’t be saved. Free some space and try again.',
        }),
    );
  }

  if (status === 'loading') return null;
  if (!route) {
    return (
      <>
        <RouteLoadFailureNotice planId={plan.id} />
        <PlanMap plan={plan} />
      </>
    );
  }

  return (
    <>
      <RouteCard plan={plan} route={route} />
      {isOpen && plan.walkId === null && (
        <DueBackSuggestion route={route} plan={plan} onSelect={changeDueBack} />
      )}
    </>
  );
}
