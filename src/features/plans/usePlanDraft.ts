import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Plan, PlanDetails } from '../../domain/plans/plan';
import { createDraft } from '../../domain/plans/planDraft';
import { useServices } from '../../hooks/useServices';

/** Holds the editor's form in the plan store, where it survives the PIN lock. */
export function usePlanDraft(storedPlan: Plan | undefined, isForToday: boolean) {
  const { pin, plans, platform } = useServices();
  const draftKey = storedPlan?.id ?? (isForToday ? 'today' : 'new');
  const [initialDraft] = useState<PlanDetails>(
    () => storedPlan ?? createDraft(platform.clock.getNowMs(), isForToday, plans.store.getState().plans),
  );
  const draft = useStore(plans.store, (state) => state.drafts[draftKey]) ?? initialDraft;

  useEffect(
    () => () => {
      if (!pin.store.getState().isLocked) plans.setDraft(draftKey, undefined);
    },
    [draftKey, pin, plans],
  );

  return {
    draft,
    draftKey,
    isEdited: !shallow(draft, initialDraft),
    changeDraft: (changes: Partial<PlanDetails>) => plans.setDraft(draftKey, { ...draft, ...changes }),
  };
}
