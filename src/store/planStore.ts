import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { Plan } from '../domain/plans/plan';
import type { PlanDraft } from '../domain/plans/planDraft';

type PlanState = {
  status: LoadStatus;
  /** Every open plan and the closed ones read so far, earliest start first. */
  plans: Plan[];
  /** The editor's unsaved forms, by draft key. Locking unmounts the editor, and these outlive it. */
  drafts: Partial<Record<string, PlanDraft>>;
};

export function createPlanStore() {
  return createStore<PlanState>(() => ({ status: 'loading', plans: [], drafts: {} }));
}
