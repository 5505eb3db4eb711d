import type { Fact } from '../../../components/shared/FactList';
import { Button, showToast } from '../../../components/ui';
import {
  formatAreaSize,
  getAreaSize,
  isAreaTooLarge,
  type MapArea,
  MAX_AREA_SIZE,
} from '../../../domain/offlineMaps/mapArea';
import type { SavedMap } from '../../../domain/offlineMaps/savedMap';
import type { Plan } from '../../../domain/plans/plan';
import { useServices } from '../../../hooks/useServices';
import { useUnits } from '../../../hooks/useUnits';
import type { DownloadFailure } from '../../../store/offlineMapStore';
import { MapStatusCard } from './MapStatusCard';

type SavePrompt = Fact & { actionLabel: string };

const PROBLEM_PROMPTS: Record<DownloadFailure | 'interrupted' | 'outdated', SavePrompt> = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Needs a connection',
    message: 'The map isn’t saved yet. Find Wi-Fi or a good signal before you set out.',
    actionLabel: 'Try again',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'warning',
    title: 'The map wasn’t saved',
    message: 'Check your signal and free space. Deleting an old saved map may help.',
    actionLabel: 'Try again',
  },
  interrupted: {
    icon: 'alert-circle-outline',
    tone: 'warning',
    title: 'The map is only partly saved',
    message: 'The download stopped early, so it will have gaps with no signal.',
    actionLabel: 'Finish saving',
  },
  outdated: {
    icon: 'sync-outline',
    tone: 'warning',
    title: 'Your pin or route has changed',
    message: 'The saved map no longer covers all the ground round it.',
    actionLabel: 'Update map',
  },
};

type Props = { plan: Plan; area: MapArea; previousMap?: SavedMap; failure?: DownloadFailure };

function getProblemPrompt({ previousMap, failure }: Props): SavePrompt | undefined {
  if (failure) return PROBLEM_PROMPTS[failure];
  return previousMap && PROBLEM_PROMPTS[previousMap.isComplete ? 'outdated' : 'interrupted'];
}

/** Offers to download `area`, which `previousMap` does not completely cover. */
export function SaveMapCard(props: Props) {
  const { plan, area } = props;
  const { offlineMaps } = useServices();
  const units = useUnits();
  const sizeText = formatAreaSize(getAreaSize(area.bounds), units);
  const maxSizeText = formatAreaSize(MAX_AREA_SIZE, units);

  // A toast reports the outcome, because the download can outlive this screen.
  async function saveMap() {
    const outcome = await offlineMaps.saveMap({
      planId: plan.id,
      title: plan.destination,
      bounds: area.bounds,
    });
    if (outcome === 'saved') showToast({ message: 'Map saved' });
    else if (outcome !== 'cancelled') showToast({ tone: 'error', message: 'Map not saved' });
  }

  if (isAreaTooLarge(area.bounds)) {
    const advice = plan.destinationCoordinate ? 'Check the pin is near the route, or split' : 'Split';
    return (
      <MapStatusCard
        icon="expand-outline"
        tone="warning"
        title="Too large to save"
        message={`This plan covers ${sizeText}, and the limit is ${maxSizeText}. ${advice} it into a plan for each day.`}
      />
    );
  }

  const { actionLabel, ...status }: SavePrompt = getProblemPrompt(props) ?? {
    icon: 'map-outline',
    title: `${sizeText} round your ${area.source}`,
    message: `Contours and paths with no signal, up to ${maxSizeText}. Best on Wi-Fi.`,
    actionLabel: 'Save map',
  };
  return (
    <MapStatusCard {...status}>
      <Button isCompact label={actionLabel} icon="download-outline" variant="outline" onPress={saveMap} />
    </MapStatusCard>
  );
}
