import { createCompassControls } from '../controls/compassControls';
import { createDeviceControls } from '../controls/deviceControls';
import { createHistoryControls } from '../controls/historyControls';
import { createLocationControls } from '../controls/locationControls';
import { createOfflineMapControls } from '../controls/offlineMapControls';
import { createPlanControls } from '../controls/planControls';
import { createReplayControls } from '../controls/replayControls';
import { createRouteControl } from '../controls/routeControls';
import { createSafetyControls } from '../controls/safetyControls';
import { createServerControls } from '../controls/serverControls';
import { createSubscriptionControls } from '../controls/subscriptionControls';
import type { GpsSimulator } from '../standIns/gpsSimulator';
import type { DevContext, DevSections } from './devControl';

/** The sections that a first look at the app needs come first. */
export function createDevSections(context: DevContext, gps: GpsSimulator): DevSections {
  return {
    Walks: [...createReplayControls(context, gps), ...createHistoryControls(context)],
    'Fellmark Plus and sign-in': [...createSubscriptionControls(context), ...createServerControls(context)],
    Location: createLocationControls(context, gps),
    Plans: [...createPlanControls(context), createRouteControl(context, gps)],
    Compass: createCompassControls(context),
    Emergencies: createSafetyControls(context),
    'Offline maps': createOfflineMapControls(context),
    Phone: createDeviceControls(context),
  };
}
