import type { Coordinate } from '../geo/coordinate';
import type { Plan } from '../plans/plan';
import type { Mark } from '../walks/walk';

type WaypointSource =
  { type: 'start' } | { type: 'plan'; destination: string } | { type: 'typed'; text: string };

/** A position that the compass can point to. */
export type Waypoint = Mark | (Coordinate & WaypointSource & { id: string });

type WaypointContext = {
  /** The walk in progress. `start` is undefined until its first point. */
  walk: { id: string; start: Coordinate | undefined; marks: readonly Mark[] } | null;
  plans: readonly Plan[];
  isLocked: boolean;
};

/**
 * Lists the start of `walk`, the pins of `plans`, then the walk's marks, newest first.
 * While locked it lists only what Tracking shows without the PIN: no plan, and no mark's text.
 */
export function listWaypoints({ walk, plans, isLocked }: WaypointContext): Waypoint[] {
  const starts: Waypoint[] = walk?.start ? [{ ...walk.start, id: walk.id, type: 'start' }] : [];
  const marks = [...(walk?.marks ?? [])].sort((first, second) => second.timestampMs - first.timestampMs);
  if (isLocked) return [...starts, ...marks.map((mark) => ({ ...mark, text: null }))];

  const pins = plans.flatMap(({ id, destination, destinationCoordinate }): Waypoint[] =>
    destinationCoordinate ? [{ ...destinationCoordinate, id, type: 'plan', destination }] : [],
  );
  return [...starts, ...pins, ...marks];
}
