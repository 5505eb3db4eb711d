import { useStore } from 'zustand';
import type { PlanContext } from '../domain/plans/planStatus';
import { useNowMs } from './useNowMs';
import { useServices } from './useServices';

const STATUS_REFRESH_INTERVAL_MS = 15_000;

/** Returns the loaded plans, and the periodically refreshed context that their statuses derive from. */
export function usePlans() {
  const services = useServices();
  const status = useStore(services.plans.store, (state) => state.status);
  const plans = useStore(services.plans.store, (state) => state.plans);
  const recordingPlanId = useStore(services.recording.store, (state) => state.recording?.walk.planId ?? null);
  const context: PlanContext = { nowMs: useNowMs(STATUS_REFRESH_INTERVAL_MS), recordingPlanId };
  return { status, plans, context };
}
