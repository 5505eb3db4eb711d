import { useState } from 'react';
import { ListRow, type MenuItem, MenuSheet } from '../../../components/ui';
import { formatDate, formatNumber } from '../../../domain/format';
import { formatPlanState } from '../../../domain/plans/formatPlan';
import type { Plan } from '../../../domain/plans/plan';
import type { PlanContext } from '../../../domain/plans/planStatus';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

const TITLE = 'Past and cancelled';
const MAX_LISTED_COUNT = 30;

export function ClosedPlansRow({ plans, context }: { plans: Plan[]; context: PlanContext }) {
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const buildItem = (plan: Plan): MenuItem => ({
    title: plan.destination,
    subtitle: `${formatDate(plan.startAtMs, 'dayMonthAndYear')} · ${formatPlanState(plan, context)}`,
    icon: plan.outcome === 'cancelled' ? 'close' : 'calendar-outline',
    onSelect: () => navigation.navigate('PlanDetail', { planId: plan.id }),
  });

  return (
    <>
      <ListRow title={TITLE} value={formatNumber(plans.length)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={TITLE}
          message={plans.length > MAX_LISTED_COUNT ? `The latest ${MAX_LISTED_COUNT} plans.` : undefined}
          items={plans.slice(-MAX_LISTED_COUNT).reverse().map(buildItem)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
