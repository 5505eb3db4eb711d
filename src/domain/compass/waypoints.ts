import type { Coordinate } from '../geo/coordinate';
import type { Plan } from '../plans/plan';
import type { Mark } from '../walks/walk';

type WaypointSource =
  | { type: 'start' }
  | { type: 'plan'; destination: string }
  | { type: 'typed'; text: string }
  | { type: 'redacted' };

/** A position that the compass can point to. */
export type Waypoint = Mark | (Coordinate & WaypointSource & { id: string });

type WaypointContext = {
  /** The walk in progress. `start` is undefined until its first point. */
  walk: { id: string; start: Coordinate | undefined; marks: readonly Mark[] } | null;
  plans: readonly Plan[];
};

/** Lists the start of `walk`, the pins of `plans`, then the walk's marks, newest first. */
export function listWaypoints({ walk, plans }: WaypointContext): Waypoint[] {
  const starts: Waypoint[] = walk?.start ? [{ ...walk.start, id: walk.id, type: 'start' }] : [];
  const marks = [...(walk?.marks ?? [])].sort((first, second) => second.timestampMs - first.timestampMs);
  const pins = plans.flatMap(({ id, destination, destinationCoordinate }): Waypoint[] =>
    destinationCoordinate ? [{ ...destinationCoordinate, id, type: 'plan', destination }] : [],
  );
  return [...starts, ...pins, ...marks];
}

/** Returns the position of a stored `waypoint`, without anything that says what is there. */
export function redactWaypoint({ id, lat, lon }: Waypoint): Waypoint {
  return { id, lat, lon, type: 'redacted' };
}
