import { StyleSheet, View } from 'react-native';
import { AppText, Card, Figure, IconBadge, ListGroup, StateMessage, Touchable } from '../../../components/ui';
import type { Waypoint } from '../../../domain/compass/waypoints';
import { formatShortDistance } from '../../../domain/format';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { getDistanceM } from '../../../domain/geo/distance';
import { useUnits } from '../../../hooks/useUnits';
import { useCompass } from '../useCompass';
import { getWaypointAppearance } from '../waypointAppearance';

/** Distances are measured from `origin`. */
type Props = { origin: Coordinate | null; onSelect: (waypoint: Waypoint) => void };

export function WaypointList(props: Props) {
  const waypoints = useCompass((state) => state.availableWaypoints);

  if (waypoints.length === 0) {
    return (
      <Card>
        <StateMessage
          icon="trail-sign-outline"
          title="No places yet"
          message="During a walk, its start and your marks are listed here. So is the pin on today’s plan."
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {waypoints.map((waypoint) => (
        <WaypointRow key={waypoint.id} waypoint={waypoint} {...props} />
      ))}
    </ListGroup>
  );
}

function WaypointRow({ waypoint, origin, onSelect }: Props & { waypoint: Waypoint }) {
  const units = useUnits();
  const { icon, title, subtitle } = getWaypointAppearance(waypoint, units);
  const distance = origin && formatShortDistance(getDistanceM(origin, waypoint), units);
  return (
    <Touchable
      accessibilityLabel={[title, distance, subtitle].filter(Boolean).join(', ')}
      onPress={() => onSelect(waypoint)}
      style={styles.row}
    >
      <IconBadge icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {distance !== null && <Figure value={distance} size="body" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
});
