import { createCompassControls } from '../controls/compassControls';
import { createDeviceControls } from '../controls/deviceControls';
import { createServerControls } from '../controls/serverControls';
import { createSubscriptionControls } from '../controls/subscriptionControls';
import type { DevContext, DevControl } from './devControl';

const CONTROL_FACTORIES = [
  createSubscriptionControls,
  createServerControls,
  createCompassControls,
  createDeviceControls,
];

export function createDevControls(context: DevContext): DevControl[] {
  return CONTROL_FACTORIES.flatMap((createControls) => createControls(context));
}
