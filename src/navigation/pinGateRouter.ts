import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { RootStackParamList } from '../types/navigation';

type StackState = StackNavigationState<RootStackParamList>;
type StackRoute = StackState['routes'][number];
/** The gate's route stores the routes that it replaced, so that unlocking restores them. */
type GateRoute = StackRoute & { suspendedRoutes?: StackRoute[] };

/** The screens that stay registered, and usable, while the app is locked. */
const PUBLIC_ROUTE_NAMES: readonly string[] = ['Tracking', 'Emergency', 'Distress', 'FirstAidTopic'];

const INITIAL_ROUTES: StackRoute[] = [{ key: 'Tabs', name: 'Tabs' }];

function replaceRoutes(state: StackState, routes: StackRoute[], routeNames: readonly string[]): StackState {
  return {
    ...state,
    routes,
    index: routes.length - 1,
    preloadedRoutes: [],
    routeNames: routeNames as StackState['routeNames'],
  };
}

/** Replaces everything up to the topmost private route with the gate. Public routes above it stay mounted. */
function lockState(state: StackState, routeNames: readonly string[]): StackState {
  const suspendedCount = state.routes.findLastIndex(({ name }) => !PUBLIC_ROUTE_NAMES.includes(name)) + 1;
  const gateRoute: GateRoute = {
    key: 'PinGate',
    name: 'PinGate',
    suspendedRoutes: state.routes.slice(0, suspendedCount),
  };
  return replaceRoutes(state, [gateRoute, ...state.routes.slice(suspendedCount)], routeNames);
}

function unlockState(state: StackState, routeNames: readonly string[]): StackState {
  const [gateRoute, ...publicRoutes]: GateRoute[] = state.routes;
  return replaceRoutes(
    state,
    [...(gateRoute?.suspendedRoutes ?? INITIAL_ROUTES), ...publicRoutes],
    routeNames,
  );
}

function getDestinationName({ payload }: NavigationAction): string | null {
  return payload && 'name' in payload && typeof payload.name === 'string' ? payload.name : null;
}

/**
 * Extends the root stack's router for the PIN gate. Private screens are not registered while locked,
 * so nothing can render them; navigating to one shows the gate and takes effect on unlock.
 */
export function createPinGateRouter<Action extends NavigationAction>(
  stackRouter: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForRouteNamesChange(state, options) {
      const wasLocked = state.routeNames.includes('PinGate');
      const isLocked = options.routeNames.includes('PinGate');
      if (wasLocked === isLocked) return stackRouter.getStateForRouteNamesChange(state, options);
      return isLocked ? lockState(state, options.routeNames) : unlockState(state, options.routeNames);
    },

    getStateForAction(state, action, options) {
      const destinationName = getDestinationName(action);
      const isBlocked =
        state.routeNames.includes('PinGate') &&
        destinationName !== null &&
        !options.routeNames.includes(destinationName);
      if (!isBlocked) return stackRouter.getStateForAction(state, action, options);

      const nextState = stackRouter.getStateForAction(unlockState(state, [destinationName]), action, options);
      return nextState?.stale === false ? lockState(nextState, state.routeNames) : null;
    },
  };
}
