import { createCompassControls } from '../controls/compassControls';
import { createDeviceControls } from '../controls/deviceControls';
import { createOfflineMapControls } from '../controls/offlineMapControls';
import { createPhotoControls } from '../controls/photoControls';
import { createPlanControls } from '../controls/planControls';
import { createSafetyControls } from '../controls/safetyControls';
import { createServerControls } from '../controls/serverControls';
import { createSubscriptionControls } from '../controls/subscriptionControls';
import { createWalkControls } from '../controls/walkControls';
import type { DevContext, DevControl } from './devControl';

const CONTROL_FACTORIES = [
  createWalkControls,
  createPlanControls,
  createOfflineMapControls,
  createSubscriptionControls,
  createServerControls,
  createCompassControls,
  createSafetyControls,
  createPhotoControls,
  createDeviceControls,
];

export function createDevControls(context: DevContext): DevControl[] {
  return CONTROL_FACTORIES.flatMap((createControls) => createControls(context));
}
