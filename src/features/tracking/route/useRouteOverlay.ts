import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { getRouteAnalysis } from '../../../domain/routes/plannedRoute';
import { projectOntoRoute } from '../../../domain/routes/routeIndex';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { useServices } from '../../../hooks/useServices';

/**
 * Returns the planned line to draw under `liveRoute` and, when off route, the points to keep in view.
 * The line reveals the destination, so both are undefined while the app is locked.
 */
export function useRouteOverlay(liveRoute: readonly Coordinate[]) {
  const isLocked = useIsLocked();
  const guidance = useStore(useServices().guidance.store, (state) => (isLocked ? null : state.guidance));
  const route = guidance?.route;
  const position = liveRoute.at(-1);

  const plannedRoute = useMemo(
    // Bands would split the translucent line into polylines whose ends overlap.
    () =>
      route &&
      getRouteAnalysis(route).route.map(({ lat, lon, isSectionStart }) => ({ lat, lon, isSectionStart })),
    [route],
  );
  const focusPoints = useMemo(() => {
    if (guidance?.progress.status !== 'offRoute' || !position) return undefined;
    return [position, ...projectOntoRoute(guidance.index, position, 0)];
  }, [guidance, position]);

  return { plannedRoute, focusPoints };
}
