import type { Coordinate } from '../geo/coordinate';
import { getDistanceM } from '../geo/distance';
import { findMinItem } from '../math';
import type { PlanDetails } from '../plans/plan';
import { findHighestPoint } from '../track/findHighestPoint';
import { getRoutePoints, type PlannedRoute } from './plannedRoute';

type Destination = Pick<PlanDetails, 'destination' | 'destinationCoordinate'>;

/** Returns the highest point, or the farthest from the start if the route has no altitudes. */
function findDestinationCoordinate(route: PlannedRoute): Coordinate {
  const points = getRoutePoints(route);
  const { lat, lon } =
    findHighestPoint(points) ?? findMinItem(points, (point) => -getDistanceM(points[0] ?? point, point));
  return { lat, lon };
}

/** Takes the name and the pin from `route` where they are empty or came from `previousRoute`. */
export function fillDestination(
  { destination, destinationCoordinate: pin }: Destination,
  route: PlannedRoute | null,
  previousRoute: PlannedRoute | null,
): Destination {
  const isNameTyped = destination.trim() !== '' && destination !== previousRoute?.name;
  const isPinFromRoute =
    pin && previousRoute && getDistanceM(pin, findDestinationCoordinate(previousRoute)) === 0;
  return {
    destination: route && !isNameTyped ? route.name : destination,
    destinationCoordinate: pin && !isPinFromRoute ? pin : route && findDestinationCoordinate(route),
  };
}
