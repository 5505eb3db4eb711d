import { useState } from 'react';
import { ListRow, type MenuItem, MenuSheet, showToast } from '../../../components/ui';
import { formatDate } from '../../../domain/format';
import { formatPlanState } from '../../../domain/plans/formatPlan';
import type { Plan } from '../../../domain/plans/plan';
import type { PlanContext } from '../../../domain/plans/planStatus';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';

const TITLE = 'Past and cancelled';
const MAX_PLAN_COUNT = 30;

export function ClosedPlansRow({ plans, context }: { plans: Plan[]; context: PlanContext }) {
  const navigation = useRootNavigation();
  const { listPlans } = useServices().plans;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const buildMenuItem = (plan: Plan): MenuItem => ({
    title: plan.destination,
    subtitle: `${formatDate(plan.startAtMs, 'dayMonthAndYear')} · ${formatPlanState(plan, context)}`,
    icon: plan.outcome === 'cancelled' ? 'close' : 'calendar-outline',
    onSelect: () => navigation.navigate('PlanDetail', { planId: plan.id }),
  });

  /** A launch loads only the latest closed plans, so this reads the older ones first. */
  function openMenu() {
    listPlans().then(
      () => setIsMenuOpen(true),
      () => showToast({ tone: 'error', message: 'Your past plans couldn’t be read. Try again.' }),
    );
  }

  return (
    <>
      <ListRow title={TITLE} onPress={openMenu} />
      {isMenuOpen && (
        <MenuSheet
          title={TITLE}
          message={plans.length > MAX_PLAN_COUNT ? `The latest ${MAX_PLAN_COUNT} plans.` : undefined}
          items={plans.slice(-MAX_PLAN_COUNT).reverse().map(buildMenuItem)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
