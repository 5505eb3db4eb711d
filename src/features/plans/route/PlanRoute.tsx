import { RouteLoadFailureNotice } from '../../../components/shared/plans/RouteLoadFailureNotice';
import { showToast } from '../../../components/ui';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { usePlanRoute } from '../../../hooks/usePlanRoute';
import { useServices } from '../../../hooks/useServices';
import { DueBackSuggestion } from './DueBackSuggestion';
import { PlanMapCard } from './PlanMapCard';

/** The map on Plan detail, and the due-back suggestion of a route that has not been walked. */
export function PlanRoute({ plan, isOpen }: { plan: Plan; isOpen: boolean }) {
  const { plans } = useServices();
  const { status, route } = usePlanRoute(plan.id);

  async function changeDueBack(dueBackAtMs: number) {
    const contactNote = hasContact(plan) ? ` Let ${plan.contactName} know.` : '';
    try {
      await plans.changeDueBack(plan.id, dueBackAtMs);
      showToast({ message: `Due back changed.${contactNote}` });
    } catch {
      showToast({ tone: 'error', message: 'The new time couldn’t be saved. Free some space and try again.' });
    }
  }

  if (status === 'loading') return null;
  return (
    <>
      <RouteLoadFailureNotice planId={plan.id} />
      <PlanMapCard plan={plan} route={route} />
      {route && isOpen && plan.walkId === null && (
        <DueBackSuggestion route={route} plan={plan} onSelect={changeDueBack} />
      )}
    </>
  );
}
