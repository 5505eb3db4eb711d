import { millisecondsInWeek } from 'date-fns/constants';
import { getMapArea } from '../../src/domain/offlineMaps/mapArea';
import { offsetCoordinate } from '../../test/support/fixtures/coordinates';
import { buildSavedMap } from '../../test/support/fixtures/savedMaps';
import type { DevContext, DevControl } from '../menu/devControl';
import { SAMPLE_ROUTES } from '../samples/sampleRoutes';
import { convertWaypoint } from '../samples/simulateSampleWalk';

const PIN_MOVE_DISTANCE_M = 10_000;

function buildSampleMaps(nowMs: number) {
  return SAMPLE_ROUTES.slice(0, 4).map(({ title, waypoints }, index) =>
    buildSavedMap({
      id: `sample-map-${index}`,
      planId: `deleted-plan-${index}`,
      title,
      bounds: getMapArea(null, waypoints.map(convertWaypoint))!.bounds,
      savedAtMs: nowMs - index * millisecondsInWeek,
      sizeBytes: waypoints.length * 2_730_000,
      isComplete: index !== 3,
    }),
  );
}

export function createOfflineMapControls({ platform, services }: DevContext): DevControl[] {
  const { offlineMaps, plans } = services;
  const tileStore = platform.offlineMaps!;

  /** Lists the maps again, as after a restart. */
  function reloadMaps(): void {
    offlineMaps.store.setState({ status: 'loading' });
    void offlineMaps.loadMaps();
  }

  function setCondition(condition: 'working' | 'slow' | 'unreadable' | 'full' | 'absent'): void {
    platform.offlineMaps = condition === 'absent' ? null : tileStore;
    tileStore.listingDelayMs = condition === 'slow' ? 30_000 : 0;
    tileStore.failures.isReadFailing = condition === 'unreadable';
    tileStore.failures.isWriteFailing = condition === 'full';
    reloadMaps();
  }

  async function loadSampleMaps(): Promise<void> {
    await Promise.all(buildSampleMaps(platform.clock.getNowMs()).map(tileStore.storeMap));
    reloadMaps();
  }

  async function movePins(): Promise<void> {
    for (const plan of await plans.listPlans()) {
      if (!plan.destinationCoordinate) continue;
      const destinationCoordinate = offsetCoordinate(plan.destinationCoordinate, PIN_MOVE_DISTANCE_M, 0);
      await plans.savePlan(plan.id, { ...plan, destinationCoordinate });
    }
  }

  return [
    {
      label: 'Saved maps',
      actions: { 'Load four': loadSampleMaps, 'Move pins 10 km': movePins },
    },
    {
      label: 'Map downloads',
      actions: {
        Working: () => (tileStore.downloadBehavior = 'working'),
        'Stall at 60%': () => (tileStore.downloadBehavior = 'stall'),
        Error: () => (tileStore.downloadBehavior = 'error'),
      },
    },
    {
      label: 'Map storage',
      actions: {
        Working: () => setCondition('working'),
        Slow: () => setCondition('slow'),
        Unreadable: () => setCondition('unreadable'),
        Full: () => setCondition('full'),
        'No token': () => setCondition('absent'),
      },
    },
  ];
}
