import { StyleSheet, View } from 'react-native';
import { RouteMap } from '../../../components/shared/RouteMap';
import { AppText, Card, Figure } from '../../../components/ui';
import { formatCoordinate } from '../../../domain/plans/formatPlan';
import type { Plan } from '../../../domain/plans/plan';
import { SPACING } from '../../../theme/layout';

export function PlanMap({ plan: { destinationCoordinate } }: { plan: Plan }) {
  if (!destinationCoordinate) return null;
  return (
    <Card style={styles.card}>
      <RouteMap
        pins={[{ ...destinationCoordinate, id: 'destination', type: 'destination' }]}
        style={styles.map}
      />
      <View style={styles.caption}>
        <AppText variant="label">Pinned at</AppText>
        <Figure value={formatCoordinate(destinationCoordinate)} size="body" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 190 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
  },
});
