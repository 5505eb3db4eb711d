import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteOutline } from '../../../components/shared/map/RouteOutline';
import { ListRow } from '../../../components/ui';
import { formatRouteFigures } from '../../../domain/routes/formatRoute';
import { getRouteAnalysis, type PlannedRoute } from '../../../domain/routes/plannedRoute';
import { getRouteThumbnail } from '../../../domain/track';
import { useUnits } from '../../../hooks/useUnits';

const OUTLINE_SIZE = 56;

type Props = { route: PlannedRoute; trailing?: ReactNode; onPress: () => void };

export function RouteRow({ route, ...rowProps }: Props) {
  const units = useUnits();
  const outline = useMemo(() => getRouteThumbnail(getRouteAnalysis(route).route), [route]);
  return (
    <ListRow
      {...rowProps}
      title={route.name}
      subtitle={formatRouteFigures(route, units)}
      leading={
        <View style={styles.outline}>
          <RouteOutline route={outline} width={OUTLINE_SIZE} height={OUTLINE_SIZE} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ outline: { paddingVertical: 6 } });
