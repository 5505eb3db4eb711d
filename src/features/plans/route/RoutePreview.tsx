import { View } from 'react-native';
import { RouteOutline } from '../../../components/shared/map/RouteOutline';
import { AppText, Card } from '../../../components/ui';
import { formatRouteStats } from '../../../domain/routes/formatRoute';
import { getRouteAnalysis, type PlannedRoute } from '../../../domain/routes/plannedRoute';
import { useUnits } from '../../../hooks/useUnits';

const OUTLINE_HEIGHT = 170;

export function RoutePreview({ route }: { route: PlannedRoute }) {
  const units = useUnits();
  return (
    <Card>
      <RouteOutline route={getRouteAnalysis(route).route} height={OUTLINE_HEIGHT} />
      <View>
        <AppText variant="heading">{route.name}</AppText>
        <AppText variant="secondary">{formatRouteStats(route, units)}</AppText>
      </View>
    </Card>
  );
}
