import { Notice } from '../../../components/ui';
import type { PlanDetails } from '../../../domain/plans/plan';
import { FREE_UPCOMING_PLAN_LIMIT } from '../../../domain/plans/planStatus';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';

/** Warns that saving `details` would open the paywall. Otherwise renders nothing. */
export function FreeLimitNotice({ planId, details }: { planId: string; details: PlanDetails }) {
  const navigation = useRootNavigation();
  const { plans } = useServices();
  const { isSubscriber } = useEntitlement();
  if (isSubscriber || !plans.requiresSubscription(planId, details)) return null;
  return (
    <Notice
      tone="accent"
      title={`All ${FREE_UPCOMING_PLAN_LIMIT} free plans are in use`}
      message="A plan for today is always free."
      action={{ label: 'See Plus', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
