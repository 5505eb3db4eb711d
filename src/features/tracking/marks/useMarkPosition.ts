import { showToast } from '../../../components/ui';
import { formatAccuracy } from '../../../domain/format';
import { assessFix } from '../../../domain/position/position';
import { formatFixAge } from '../../../domain/position/positionText';
import type { Mark } from '../../../domain/walks/walk';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';

export type MarkPosition = Pick<Mark, 'walkId' | 'timestampMs' | 'lat' | 'lon' | 'altM'>;

/**
 * Returns a function that passes the current position to `onPosition`. With an unreliable fix it shows
 * an error toast instead, whose action calls `onPosition`.
 */
export function useMarkPosition() {
  const { platform, recording } = useServices();
  const units = useUnits();

  return function requestPosition(markName: string, onPosition: (position: MarkPosition) => void): void {
    const { walk, bestFix } = recording.store.getState().recording ?? {};
    if (!walk || !bestFix) {
      platform.haptics.playFeedback('warning');
      return showToast({ tone: 'error', message: `${markName} not added: there’s no GPS fix yet.` });
    }

    const timestampMs = platform.clock.getNowMs();
    const { lat, lon, altM, hAccM } = bestFix;
    const acceptFix = () => onPosition({ walkId: walk.id, timestampMs, lat, lon, altM });
    const { ageS, isStale, isReliable } = assessFix(bestFix, timestampMs);
    if (isReliable) return acceptFix();

    const reason = isStale
      ? `the last GPS fix was ${formatFixAge(ageS)}`
      : `GPS accuracy is only ${formatAccuracy(hAccM, units)}`;
    platform.haptics.playFeedback('warning');
    showToast({
      tone: 'error',
      message: `${markName} not added: ${reason}.`,
      action: { label: 'Use that fix', onPress: acceptFix },
    });
  };
}
