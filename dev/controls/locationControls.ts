import { millisecondsInMinute } from 'date-fns/constants';
import type { RoutePoint } from '../../src/domain/track';
import type { LocationAccess } from '../../src/platform/location';
import { SCAFELL_PIKE } from '../../test/support/fixtures/coordinates';
import type { DevContext, DevControl } from '../menu/devControl';
import { AMBLESIDE, GOOD_ACCURACY_M, type GpsSimulator } from '../standIns/gpsSimulator';

const POOR_ACCURACY_M = 85;
const STALE_FIX_AGE_MS = 10 * millisecondsInMinute;

export function createLocationControls({ platform, services }: DevContext, gps: GpsSimulator): DevControl[] {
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
    {
      label: 'Position',
      actions: {
        Ambleside: () => setPosition(AMBLESIDE),
        'Scafell Pike': () => setPosition({ ...SCAFELL_PIKE, altM: 978 }),
        Paris: () => setPosition({ lat: 48.85837, lon: 2.29448, altM: 35 }),
        'Slieve Donard': () => setPosition({ lat: 54.1803, lon: -5.921, altM: 850 }),
      },
    },
    {
      label: 'GPS',
      actions: {
        'Good fix': () => setSignal(GOOD_ACCURACY_M),
        'Poor fix': () => setSignal(POOR_ACCURACY_M),
        'Old fix': () => setSignal(GOOD_ACCURACY_M, STALE_FIX_AGE_MS).then(() => (gps.accuracyM = null)),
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
