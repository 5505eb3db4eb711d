import { Notice } from '../../../components/ui';
import { assessFix } from '../../../domain/position/position';
import { describeRouteOffset, OFF_ROUTE_TITLE } from '../../../domain/routes/formatRoute';
import type { RouteIndex } from '../../../domain/routes/routeIndex';
import type { LocationFix } from '../../../domain/track';
import { useNowMs } from '../../../hooks/useNowMs';
import { useUnits } from '../../../hooks/useUnits';

const AGE_REFRESH_INTERVAL_MS = 5000;

/** Gives the way back only from a current, accurate fix: any other could point the wrong way. */
export function OffRouteNotice({ index, fix }: { index: RouteIndex; fix: LocationFix }) {
  const units = useUnits();
  const { isOld, isPoor } = assessFix(fix, useNowMs(AGE_REFRESH_INTERVAL_MS));
  const message =
    isOld || isPoor ? 'Waiting for GPS to show the way back.' : describeRouteOffset(index, fix, units);
  return <Notice tone="danger" icon="trail-sign" title={OFF_ROUTE_TITLE} message={message} />;
}
