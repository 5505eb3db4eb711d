import { useStore } from 'zustand';
import type { PlanContext } from '../domain/plans/planStatus';
import { useNowMs } from './useNowMs';
import { useServices } from './useServices';

const STATUS_REFRESH_INTERVAL_MS = 15_000;

/** Returns every plan, with the context that their statuses derive from. It follows the passing time. */
export function usePlans() {
  const services = useServices();
  const status = useStore(services.plans.store, (state) => state.status);
  const plans = useStore(services.plans.store, (state) => state.plans);
  const recordingPlanId = useStore(services.recording.store, (state) => state.recording?.walk.planId ?? null);
  const context: PlanContext = { nowMs: useNowMs(STATUS_REFRESH_INTERVAL_MS), recordingPlanId };
  return { status, plans, context };
}
