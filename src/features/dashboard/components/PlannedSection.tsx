import { useStore } from 'zustand';
import { PlanLoadFailureNotice } from '../../../components/shared/plans/PlanLoadFailureNotice';
import { IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { isPlanOpen } from '../../../domain/plans/planStatus';
import { usePlans } from '../../../hooks/usePlans';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { ClosedPlansRow } from './ClosedPlansRow';
import { PlanRow } from './PlanRow';

export function PlannedSection() {
  const navigation = useRootNavigation();
  const { status, plans, context } = usePlans();
  const hasWalks = useStore(useServices().walks.store, (state) => state.walks.length > 0);

  if (status === 'failed') return <PlanLoadFailureNotice />;
  // The Dashboard's empty state has its own "Plan a walk".
  if (plans.length === 0 && !hasWalks) return null;

  const openPlans = plans.filter((plan) => isPlanOpen(plan, context));
  const closedPlans = plans.filter((plan) => !isPlanOpen(plan, context));
  const openEditor = () => navigation.navigate('PlanEditor');
  return (
    <Section title="Planned" action={{ label: 'Plan a walk', onPress: openEditor }}>
      <ListGroup>
        {openPlans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} context={context} />
        ))}
        {openPlans.length === 0 && (
          <ListRow
            title="Nothing planned"
            subtitle="Pick a hill, and someone to tell"
            leading={<IconBadge icon="calendar-outline" />}
            onPress={openEditor}
          />
        )}
        {closedPlans.length > 0 && <ClosedPlansRow plans={closedPlans} context={context} />}
      </ListGroup>
    </Section>
  );
}
