import { formatDistance, formatHeight, type Units } from '../format';
import { findHighestPoint } from '../track/findHighestPoint';
import type { ProfileVertex } from '../walks/walk';

/** Returns the accessible name of the elevation chart. */
export function describeProfile(profile: readonly ProfileVertex[], units: Units): string {
  const vertices = profile.filter(({ altM }) => altM !== null);
  const [first] = vertices;
  const last = vertices.at(-1);
  const highest = findHighestPoint(vertices);
  if (!first || !last || !highest) return 'Elevation profile with no heights.';

  return [
    `Elevation profile. Starts at ${formatHeight(first.altM, units)}`,
    `is highest at ${formatHeight(highest.altM, units)} after ${formatDistance(highest.distanceM, units)}`,
    `and ends at ${formatHeight(last.altM, units)} after ${formatDistance(last.distanceM, units)}.`,
  ].join(', ');
}
