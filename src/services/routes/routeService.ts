import { Mutex } from 'async-mutex';
import type { Plan } from '../../domain/plans/plan';
import type { PlannedRoute } from '../../domain/routes/plannedRoute';
import { createPlanStorage } from '../../storage/planStorage';
import type { RecordStorage } from '../../storage/recordStorage';
import { createRouteStore, type RouteEntry } from '../../store/routeStore';
import type { PlanService } from '../plans/planService';

type Dependencies = { records: RecordStorage; plans: PlanService };

const includesPlan = (plans: Plan[], planId: string) => plans.some(({ id }) => id === planId);

/** Keeps the route of each plan. A route is read when first needed, never at launch. */
export function createRouteService({ records, plans }: Dependencies) {
  const store = createRouteStore();
  const storage = createPlanStorage(records);
  const mutex = new Mutex();

  function publishEntry(planId: string, entry: RouteEntry): RouteEntry {
    store.setState(({ entries }) => ({ entries: { ...entries, [planId]: entry } }));
    return entry;
  }

  // Deleting or restoring a plan changes its route's record without passing through this service.
  plans.store.subscribe((state, previous) => {
    const validEntries = Object.entries(store.getState().entries).filter(
      ([planId]) => includesPlan(state.plans, planId) && includesPlan(previous.plans, planId),
    );
    store.setState({ entries: Object.fromEntries(validEntries) });
  });

  return {
    store,

    /** Reads the plan's route unless already read. A failure goes to the entry's `status`. */
    loadRoute(planId: string): Promise<RouteEntry> {
      return mutex.runExclusive(async () => {
        const entry = store.getState().entries[planId];
        if (entry?.status === 'ready') return entry;
        try {
          return publishEntry(planId, { status: 'ready', route: await storage.readRoute(planId) });
        } catch {
          // A repeated failure is not published, because subscribers respond to a change by loading again.
          return entry ?? publishEntry(planId, { status: 'failed', route: null });
        }
      });
    },

    /** Attaches or replaces the plan's route, or removes it when `route` is null. Rejects if storage fails. */
    saveRoute(planId: string, route: PlannedRoute | null): Promise<void> {
      return mutex.runExclusive(async () => {
        if (route) await storage.writeRoute(planId, route);
        else await storage.removeRoute(planId);
        publishEntry(planId, { status: 'ready', route });
      });
    },
  };
}

export type RouteService = ReturnType<typeof createRouteService>;
