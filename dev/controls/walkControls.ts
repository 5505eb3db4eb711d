import type { RoutePoint } from '../../src/domain/track';
import type { LocationAccess } from '../../src/platform/location';
import type { DevContext, DevControl } from '../menu/devControl';
import { addSampleWalks, deleteAllWalks } from '../samples/sampleHistory';
import { FAIRFIELD_HORSESHOE } from '../samples/sampleRoutes';
import { convertWaypoint } from '../samples/simulateSampleWalk';
import { createGpsSimulator, GOOD_ACCURACY_M } from '../standIns/gpsSimulator';
import { createReplayControls } from './replayControls';
import { createRouteControl } from './routeControls';

const AMBLESIDE = convertWaypoint(FAIRFIELD_HORSESHOE.waypoints[0]!);
const POOR_ACCURACY_M = 85;
const OLD_FIX_AGE_MS = 10 * 60_000;

/** Starts the simulated GPS, and returns the rows that control it and the sample history. */
export function createWalkControls(context: DevContext): DevControl[] {
  const { platform, services } = context;
  const gps = createGpsSimulator(context, AMBLESIDE);

  // A reload resets the simulated clock and position, so a recovered walk supplies both.
  void services.recording.loadRecording().then(() => {
    const lastFix = services.recording.store.getState().recording?.bestFix;
    if (lastFix) {
      gps.position = lastFix;
      platform.clock.setNowMs(Math.max(platform.clock.getNowMs(), lastFix.timestampMs));
    }
    gps.startTicking();
  });

  function setSignal(accuracyM: number | null, ageMs = 0): Promise<void> {
    // The app would otherwise prefer its last good fix for another minute.
    services.position.store.setState({ bestFix: null });
    gps.accuracyM = accuracyM;
    return gps.reportPosition(ageMs);
  }

  function setPosition(position: RoutePoint): Promise<void> {
    gps.loadReplay([]);
    gps.position = position;
    return setSignal(GOOD_ACCURACY_M);
  }

  function setAccess(access: LocationAccess): Promise<unknown> {
    platform.location.access = access;
    platform.location.promptAnswer = access === 'undetermined' ? 'always' : access;
    return services.locationAccess.refreshAccess();
  }

  return [
    ...createReplayControls(context, gps),
    createRouteControl(context, gps),
    {
      label: 'Sample history',
      actions: {
        'Load one walk': () => addSampleWalks(services, 1),
        'Load a year': () => addSampleWalks(services),
        Clear: () => deleteAllWalks(services),
      },
    },
    {
      label: 'Position',
      actions: {
        Ambleside: () => setPosition(AMBLESIDE),
        'Scafell Pike': () => setPosition({ lat: 54.45412, lon: -3.21167, altM: 978 }),
        Paris: () => setPosition({ lat: 48.85837, lon: 2.29448, altM: 35 }),
        'Slieve Donard': () => setPosition({ lat: 54.1803, lon: -5.921, altM: 850 }),
      },
    },
    {
      label: 'GPS',
      actions: {
        'Good fix': () => setSignal(GOOD_ACCURACY_M),
        'Poor fix': () => setSignal(POOR_ACCURACY_M),
        'Old fix': () => setSignal(GOOD_ACCURACY_M, OLD_FIX_AGE_MS).then(() => (gps.accuracyM = null)),
        'No fix': () => setSignal(null),
      },
    },
    {
      label: 'Location access',
      actions: {
        Always: () => setAccess('always'),
        'While using': () => setAccess('whileUsing'),
        'Not asked': () => setAccess('undetermined'),
        Denied: () => setAccess('denied'),
        Approximate: () => setAccess('approximate'),
        'Switched off': () => setAccess('servicesOff'),
      },
    },
  ];
}
