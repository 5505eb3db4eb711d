import { StyleSheet, View } from 'react-native';
import { AppText, Card, Figure, Icon, Touchable } from '../../../components/ui';
import type { Waypoint } from '../../../domain/compass/waypoints';
import { formatShortDistance, UNKNOWN_VALUE } from '../../../domain/format';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUnits } from '../../../hooks/useUnits';
import { useCompass } from '../useCompass';
import { getWaypointAppearance } from '../waypointAppearance';

export function WaypointCard({ waypoint, onPress }: { waypoint: Waypoint; onPress: () => void }) {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const leg = useCompass((state) => state.leg);
  const { icon, title } = getWaypointAppearance(waypoint, units);
  const hasArrived = leg?.status === 'arrived';
  const distance = leg && formatShortDistance(leg.distanceM, units);
  const distanceLabel = hasArrived ? 'away' : 'to go';
  const spokenDistance = distance === null ? 'distance unknown' : `${distance} ${distanceLabel}`;
  const advice = hasArrived ? 'That’s as close as GPS can tell.' : 'A straight line may cross crags.';

  return (
    <Touchable
      accessibilityLabel={`${title}: ${spokenDistance}. ${advice}`}
      accessibilityHint="Change the target"
      onPress={onPress}
    >
      <Card aria-hidden style={styles.card}>
        <View style={styles.row}>
          <Icon name={icon} color="accent" />
          <AppText variant="bodyBold" numberOfLines={isLargeText ? 2 : 1} style={styles.text}>
            {title}
          </AppText>
          <Figure value={distance ?? UNKNOWN_VALUE} size="medium" />
        </View>
        <View style={styles.row}>
          {hasArrived ? (
            <Icon name="locate" color="textSecondary" />
          ) : (
            <Icon name="warning-outline" color="warning" />
          )}
          <AppText variant="secondary" color={hasArrived ? 'textSecondary' : 'warning'} style={styles.text}>
            {advice}
          </AppText>
          <AppText variant="label">{distanceLabel}</AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 8, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
