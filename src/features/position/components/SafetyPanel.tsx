import { PlanLoadFailureNotice } from '../../../components/shared/plans/PlanLoadFailureNotice';
import { ReminderNotice } from '../../../components/shared/plans/ReminderNotice';
import { SafetyCard } from '../../../components/shared/plans/SafetyCard';
import { IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { selectSafetyPlan } from '../../../domain/plans/planStatus';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { usePlans } from '../../../hooks/usePlans';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

export function SafetyPanel() {
  const navigation = useRootNavigation();
  const isLocked = useIsLocked();
  const { status, plans, context } = usePlans();
  const plan = selectSafetyPlan(plans, context);

  if (isLocked) return null;
  if (status === 'failed') return <PlanLoadFailureNotice />;
  if (!plan) {
    return (
      <ListGroup>
        <ListRow
          title="Add today’s plan"
          subtitle="Who knows, and when you’re due back"
          leading={<IconBadge icon="person-add-outline" />}
          onPress={() => navigation.navigate('PlanEditor', { isForToday: true })}
        />
      </ListGroup>
    );
  }

  const openPlan = () => navigation.navigate('PlanDetail', { planId: plan.id });
  return (
    <Section title="Today’s plan" action={{ label: 'View plan', onPress: openPlan }}>
      <SafetyCard key={plan.id} plan={plan} context={context} />
      <ReminderNotice />
    </Section>
  );
}
