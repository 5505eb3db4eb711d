import { MARK_APPEARANCE } from '../../components/shared/markAppearance';
import type { IconName } from '../../components/ui';
import type { Waypoint } from '../../domain/compass/waypoints';
import { formatTime, type Units } from '../../domain/format';
import { formatCoordinate } from '../../domain/position/positionText';

type WaypointAppearance = { icon: IconName; title: string; subtitle: string };

export function getWaypointAppearance(waypoint: Waypoint, units: Units): WaypointAppearance {
  const position = formatCoordinate(waypoint);
  switch (waypoint.type) {
    case 'start':
      return { icon: 'footsteps-outline', title: 'Start of the walk', subtitle: position };
    case 'plan':
      return {
        icon: { material: 'flag-variant' },
        title: waypoint.destination,
        subtitle: `Plan’s pin · ${position}`,
      };
    case 'typed':
      return { icon: 'location-outline', title: position, subtitle: waypoint.text };
    case 'redacted':
      return { icon: 'lock-closed-outline', title: 'Your target', subtitle: '' };
    default: {
      const { icon, name } = MARK_APPEARANCE[waypoint.type];
      const title = `${name}, ${formatTime(waypoint.timestampMs, units)}`;
      return { icon, title, subtitle: waypoint.text ?? position };
    }
  }
}
