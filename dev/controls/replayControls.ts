import { millisecondsInHour } from 'date-fns/constants';
import { showToast } from '../../src/components/ui';
import { getDistanceM } from '../../src/domain/geo/distance';
import { convertGpxToFixes } from '../../src/domain/gpx/gpxFixes';
import { parseGpx } from '../../src/domain/gpx/parseGpx';
import type { LocationFix } from '../../src/domain/track';
import type { DevContext, DevControl } from '../menu/devControl';
import { FAIRFIELD_HORSESHOE } from '../samples/sampleRoutes';
import { simulateSampleWalk } from '../samples/simulateSampleWalk';
import type { GpsSimulator } from '../standIns/gpsSimulator';

/** A replay that starts farther than this from the walker replaces the walk in progress. */
const MAX_JOIN_DISTANCE_M = 200;
/** A replay that passes this close to a walk recovered by a reload continues from there. */
const MAX_RESUME_DISTANCE_M = 10;

export function createReplayControls({ platform, services }: DevContext, gps: GpsSimulator): DevControl[] {
  let activeLabel: string | null = null;

  async function pickGpxFixes(): Promise<LocationFix[]> {
    const file = await platform.files.pickFile();
    if (!file) return [];
    try {
      const fixes = convertGpxToFixes(parseGpx(await file.readText()));
      if (fixes.length === 0) throw new RangeError('The file has no track points with times');
      return fixes;
    } catch (error) {
      showToast({ tone: 'error', message: `Cannot replay ${file.name}. ${String(error)}` });
      return [];
    }
  }

  async function startReplay(fixes: LocationFix[]): Promise<void> {
    gps.replaySpeed = 0;
    gps.loadReplay(fixes);
    const [firstFix] = fixes;
    if (!firstFix) return;
    if (getDistanceM(gps.position, firstFix) > MAX_JOIN_DISTANCE_M) {
      const resumeIndex = fixes.findIndex((fix) => getDistanceM(gps.position, fix) <= MAX_RESUME_DISTANCE_M);
      if (activeLabel === null && resumeIndex > 0 && services.recording.store.getState().recording) {
        return gps.loadReplay(fixes.slice(resumeIndex));
      }
      await services.recording.discardWalk();
    }
    gps.position = firstFix;
    await services.recording.startWalk();
  }

  /** Each button starts the row's replay, and a walk, unless that replay is already running. */
  function createReplayControl(label: string, loadFixes: () => Promise<LocationFix[]>): DevControl {
    const createAction = (speed: number, skipMs: number) => async () => {
      if (activeLabel !== label || !gps.hasReplay()) await startReplay(await loadFixes());
      activeLabel = label;
      gps.replaySpeed = speed;
      await gps.skipAhead(skipMs);
    };
    return {
      label,
      actions: {
        '1×': createAction(1, 0),
        '10×': createAction(10, 0),
        '60×': createAction(60, 0),
        'First 2 hours': createAction(1, 2 * millisecondsInHour),
        'At once': createAction(0, Infinity),
        'Stand still': () => (gps.replaySpeed = 0),
      },
    };
  }

  return [
    createReplayControl(
      'Replay sample walk',
      async () => simulateSampleWalk(FAIRFIELD_HORSESHOE, { startMs: 0, intervalS: 1, seed: 1 }).fixes,
    ),
    createReplayControl('Replay GPX file', pickGpxFixes),
  ];
}
