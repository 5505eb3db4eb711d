import { isSameDay } from 'date-fns/isSameDay';
import { PlanLoadFailureNotice } from '../../../components/shared/plans/PlanLoadFailureNotice';
import { ReminderNotice } from '../../../components/shared/plans/ReminderNotice';
import { SafetyCard } from '../../../components/shared/plans/SafetyCard';
import { IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { formatDate } from '../../../domain/format';
import { isPlanForToday, selectSafetyPlan } from '../../../domain/plans/planStatus';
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
  if (!plan) return <AddPlanRow />;

  const { nowMs } = context;
  const startsToday = isSameDay(plan.startAtMs, nowMs);
  const hasPlanForToday = startsToday || plans.some((candidate) => isPlanForToday(candidate, nowMs));
  const title = startsToday ? 'Today’s plan' : `Plan from ${formatDate(plan.startAtMs, 'short')}`;
  const openPlan = () => navigation.navigate('PlanDetail', { planId: plan.id });
  return (
    <Section title={title} action={{ label: 'View plan', onPress: openPlan }}>
      <SafetyCard key={plan.id} plan={plan} context={context} />
      <ReminderNotice />
      {!hasPlanForToday && <AddPlanRow />}
    </Section>
  );
}

function AddPlanRow() {
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListRow
        title="Add today’s plan"
        subtitle="A contact and due-back time"
        leading={<IconBadge icon="person-add-outline" />}
        onPress={() => navigation.navigate('PlanEditor', { isForToday: true })}
      />
    </ListGroup>
  );
}
