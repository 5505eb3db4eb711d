import { type ReactNode, useMemo } from 'react';
import { RouteOutline } from '../../../components/shared/map/RouteOutline';
import { ListRow } from '../../../components/ui';
import { formatRouteStats } from '../../../domain/routes/formatRoute';
import { getRouteAnalysis, type PlannedRoute } from '../../../domain/routes/plannedRoute';
import { getRouteThumbnail } from '../../../domain/track';
import { useUnits } from '../../../hooks/useUnits';

/** Equals the size of an IconBadge, so that the titles of adjacent rows align. */
const OUTLINE_SIZE = 40;

type Props = { route: PlannedRoute; trailing?: ReactNode; onPress: () => void };

export function RouteRow({ route, ...rowProps }: Props) {
  const units = useUnits();
  const outline = useMemo(() => getRouteThumbnail(getRouteAnalysis(route).route), [route]);
  return (
    <ListRow
      {...rowProps}
      title={route.name}
      subtitle={formatRouteStats(route, units)}
      leading={<RouteOutline route={outline} width={OUTLINE_SIZE} height={OUTLINE_SIZE} />}
    />
  );
}
