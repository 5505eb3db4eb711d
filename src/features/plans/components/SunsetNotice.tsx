import { Notice } from '../../../components/ui';
import { formatTime } from '../../../domain/format';
import { findPrecedingSunsetMs } from '../../../domain/geo/sunset';
import type { PlanDetails } from '../../../domain/plans/plan';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';

const GREAT_BRITAIN_CENTER = { lat: 54, lon: -2.5 };

/** Warns when the plan is due back in the dark. Without a pin, the last known position gives an estimate. */
export function SunsetNotice({ plan: { destinationCoordinate, dueBackAtMs } }: { plan: PlanDetails }) {
  const units = useUnits();
  const { bestFix } = useServices().position.store.getState();
  const sunsetMs = findPrecedingSunsetMs(
    dueBackAtMs,
    destinationCoordinate ?? bestFix ?? GREAT_BRITAIN_CENTER,
  );
  if (sunsetMs === null) return null;

  const preposition = destinationCoordinate ? 'at' : 'around';
  return (
    <Notice
      icon="moon"
      message={`Sunset is ${preposition} ${formatTime(sunsetMs, units)}, before you’re due back. Pack a head torch.`}
    />
  );
}
