import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Plan } from '../../domain/plans/plan';
import { createDraft, type PlanDraft } from '../../domain/plans/planDraft';
import { useServices } from '../../hooks/useServices';

/** Holds the editor's form in the plan store, where it survives the PIN lock. */
export function usePlanDraft(storedPlan: Plan | undefined, isForToday: boolean) {
  const { pin, plans, platform } = useServices();
  const draftKey = storedPlan?.id ?? (isForToday ? 'today' : 'new');
  const [initialDraft] = useState<PlanDraft>(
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
    changeDraft: (changes: Partial<PlanDraft>) => plans.setDraft(draftKey, { ...draft, ...changes }),
  };
}
