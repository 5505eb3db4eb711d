import { View } from 'react-native';
import { SafelyDownButtons } from '../../../components/shared/plans/SafelyDownButtons';
import { useConfirmSafelyDown } from '../../../components/shared/plans/useConfirmSafelyDown';
import { AppText, HeroCard } from '../../../components/ui';
import { formatTimeRelativeTo } from '../../../domain/format';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { isPlanOpen } from '../../../domain/plans/planStatus';
import { usePlans } from '../../../hooks/usePlans';
import { useUnits } from '../../../hooks/useUnits';

/** Asks whether the walker is down, for as long as the plan of a finished walk stays open. */
export function SafelyDownCard({ planId }: { planId: string | null }) {
  const { plans, context } = usePlans();
  const plan = plans.find(({ id }) => id === planId);
  return plan && isPlanOpen(plan, context) && <SafelyDownPrompt plan={plan} nowMs={context.nowMs} />;
}

function SafelyDownPrompt({ plan, nowMs }: { plan: Plan; nowMs: number }) {
  const dueBackTime = formatTimeRelativeTo(plan.dueBackAtMs, nowMs, useUnits());
  const confirmSafelyDown = useConfirmSafelyDown(plan);
  return (
    <HeroCard>
      <View>
        <AppText role="heading" variant="headline">
          Safely down?
        </AppText>
        <AppText variant="secondary">
          {hasContact(plan) ? `${plan.contactName} expects you back by` : 'Your due-back time is'}{' '}
          {dueBackTime}. Your plan and its reminder stay until you say you’re down.
        </AppText>
      </View>
      <SafelyDownButtons plan={plan} onConfirm={confirmSafelyDown} />
    </HeroCard>
  );
}
