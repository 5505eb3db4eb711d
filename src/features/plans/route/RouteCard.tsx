import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPin } from '../../../components/shared/map/buildMapMarkers';
import { RouteMap } from '../../../components/shared/RouteMap';
import { AppText, Card, StatGrid } from '../../../components/ui';
import type { Plan } from '../../../domain/plans/plan';
import { getRouteAnalysis, type PlannedRoute } from '../../../domain/routes/plannedRoute';
import { formatWalkStats } from '../../../domain/walks/formatWalk';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useUnits } from '../../../hooks/useUnits';
import { SPACING } from '../../../theme/layout';

type Props = { plan: Plan; route: PlannedRoute };

export function RouteCard({ plan: { destination, destinationCoordinate }, route }: Props) {
  const { isSubscriber } = useEntitlement();
  const analysis = getRouteAnalysis(route);
  const figures = formatWalkStats(analysis.stats, useUnits());
  const pins = useMemo(
    (): MapPin[] =>
      destinationCoordinate ? [{ ...destinationCoordinate, id: 'destination', type: 'destination' }] : [],
    [destinationCoordinate],
  );

  return (
    <Card style={styles.card}>
      <RouteMap
        route={analysis.route}
        isRouteFinished
        isColoredByBand={isSubscriber && analysis.stats.maxAltM !== null}
        pins={pins}
        style={styles.map}
      />
      <View style={styles.figures}>
        {route.name !== destination && <AppText variant="bodyBold">{route.name}</AppText>}
        <StatGrid
          stats={[
            { label: 'Distance', value: figures.distance },
            { label: 'Ascent', value: figures.ascent },
            { label: 'Highest', value: figures.highestPoint },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 280 },
  figures: { gap: 8, padding: SPACING.cardPadding },
});
