import { Notice } from '../../../components/ui';
import { assessFix } from '../../../domain/position/position';
import { describeRouteOffset, OFF_ROUTE_TITLE } from '../../../domain/routes/formatRoute';
import type { RouteIndex } from '../../../domain/routes/routeIndex';
import type { LocationFix } from '../../../domain/track';
import { useNowMs } from '../../../hooks/useNowMs';
import { useUnits } from '../../../hooks/useUnits';

const AGE_REFRESH_INTERVAL_MS = 5000;

function isFixReliable(fix: LocationFix, nowMs: number): boolean {
  const { isOld, isPoor } = assessFix(fix, nowMs);
  return !isOld && !isPoor;
}

/** Gives the way back only from a current, accurate fix: any other could point the wrong way. */
export function OffRouteNotice({ index, fix }: { index: RouteIndex; fix: LocationFix | null }) {
  const units = useUnits();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const message =
    fix && isFixReliable(fix, nowMs)
      ? describeRouteOffset(index, fix, units)
      : 'Waiting for GPS to show the way back.';
  return <Notice tone="danger" icon="trail-sign" title={OFF_ROUTE_TITLE} message={message} />;
}
