import { useState } from 'react';
import { type MenuItem, MenuSheet } from '../components/ui';
import { formatTime, formatTimeRelativeTo } from '../domain/format';
import type { Plan } from '../domain/plans/plan';
import { isPlanForToday } from '../domain/plans/planStatus';
import { useServices } from './useServices';
import { useStartWalk } from './useStartWalk';
import { useUnits } from './useUnits';

/** Extends useStartWalk to link the walk to a plan. The caller renders `startSheets`. */
export function useStartPlannedWalk() {
  const { plans, platform } = useServices();
  const units = useUnits();
  const { startWalk, startSheets: accessSheets } = useStartWalk();
  const [candidatePlans, setCandidatePlans] = useState<Plan[] | null>(null);

  const startPlannedWalk = (plan?: Plan) => startWalk(plan && { planId: plan.id, title: plan.destination });

  /** Links today's plan, if any. With several, it opens a menu of them. */
  async function startTodaysWalk(): Promise<void> {
    const todaysPlans = plans.store
      .getState()
      .plans.filter((plan) => isPlanForToday(plan, platform.clock.getNowMs()));
    if (todaysPlans.length > 1) setCandidatePlans(todaysPlans);
    else await startPlannedWalk(todaysPlans[0]);
  }

  const buildMenuItem = (plan: Plan): MenuItem => ({
    title: plan.destination,
    subtitle: `${formatTime(plan.startAtMs, units)}–${formatTimeRelativeTo(plan.dueBackAtMs, plan.startAtMs, units)}`,
    icon: 'calendar-outline',
    onSelect: () => startPlannedWalk(plan),
  });

  const startSheets = (
    <>
      {candidatePlans && (
        <MenuSheet
          title="Which walk is this?"
          items={[
            ...candidatePlans.map(buildMenuItem),
            { title: 'A different walk', icon: 'walk-outline', onSelect: startWalk },
          ]}
          onClose={() => setCandidatePlans(null)}
        />
      )}
      {accessSheets}
    </>
  );

  return { startPlannedWalk, startTodaysWalk, startSheets };
}
