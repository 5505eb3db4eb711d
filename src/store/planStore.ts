import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';
import type { Plan, PlanDetails } from '../domain/plans/plan';

type PlanState = {
  status: LoadStatus;
  /** Every stored plan, open or not, earliest start first. */
  plans: Plan[];
  /** The editor's unsaved forms, by draft key. Locking unmounts the editor, and these outlive it. */
  drafts: Partial<Record<string, PlanDetails>>;
};

export function createPlanStore() {
  return createStore<PlanState>(() => ({ status: 'loading', plans: [], drafts: {} }));
}
