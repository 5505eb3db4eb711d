import { Notice } from '../../../components/ui';
import { describeRouteOffset, OFF_ROUTE_TITLE } from '../../../domain/routes/formatRoute';
import type { RouteIndex } from '../../../domain/routes/routeIndex';
import type { LocationFix } from '../../../domain/track';
import { useAssessedFix } from '../../../hooks/useAssessedFix';
import { useUnits } from '../../../hooks/useUnits';

/** Shows the direction to the route only for a reliable fix, as any other could give a wrong bearing. */
export function OffRouteNotice({ index, fix }: { index: RouteIndex; fix: LocationFix | null }) {
  const units = useUnits();
  const position = useAssessedFix(fix);
  const message = position?.isReliable
    ? describeRouteOffset(index, position.fix, units)
    : 'Waiting for GPS to show the way back.';
  return <Notice tone="danger" icon="trail-sign" title={OFF_ROUTE_TITLE} message={message} />;
}
