import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPin } from '../../../components/shared/map/buildMapMarkers';
import { RouteMap } from '../../../components/shared/map/RouteMap';
import { AppText, Card, Stat, StatGrid } from '../../../components/ui';
import type { Plan } from '../../../domain/plans/plan';
import { formatCoordinate } from '../../../domain/position/positionText';
import { getRouteAnalysis, type PlannedRoute } from '../../../domain/routes/plannedRoute';
import { formatWalkStats } from '../../../domain/walks/formatWalk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useUnits } from '../../../hooks/useUnits';
import { SPACING } from '../../../theme/layout';

type Props = { plan: Plan; route: PlannedRoute | null };

/** Maps the plan's pin and `route`. Renders nothing when it has neither. */
export function PlanMapCard({ plan: { destination, destinationCoordinate }, route }: Props) {
  const { isSubscriber } = useEntitlement();
  const units = useUnits();
  const pins = useMemo(
    (): MapPin[] =>
      destinationCoordinate ? [{ ...destinationCoordinate, id: 'destination', type: 'destination' }] : [],
    [destinationCoordinate],
  );

  if (route) {
    const analysis = getRouteAnalysis(route);
    const statTexts = formatWalkStats(analysis.stats, units);
    return (
      <Card style={styles.card}>
        <RouteMap
          route={analysis.route}
          isRouteFinished
          isColoredByBand={isSubscriber && analysis.stats.maxAltM !== null}
          pins={pins}
          style={styles.routeMap}
        />
        <View style={styles.footer}>
          {route.name !== destination && <AppText variant="bodyBold">{route.name}</AppText>}
          <StatGrid
            stats={[
              { label: 'Distance', value: statTexts.distance },
              { label: 'Ascent', value: statTexts.ascent },
              { label: 'Highest', value: statTexts.highestPoint },
            ]}
          />
        </View>
      </Card>
    );
  }

  if (!destinationCoordinate) return null;
  return (
    <Card style={styles.card}>
      <RouteMap pins={pins} style={styles.pinMap} />
      <View style={styles.footer}>
        <Stat label="Map pin" value={formatCoordinate(destinationCoordinate)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  routeMap: { height: 280 },
  pinMap: { height: 150 },
  footer: { gap: 8, paddingHorizontal: SPACING.cardPadding, paddingVertical: 12 },
});
