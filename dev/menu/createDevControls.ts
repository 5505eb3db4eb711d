import { createDeviceControls } from '../controls/deviceControls';
import type { DevContext, DevControl } from './devControl';

const CONTROL_FACTORIES = [createDeviceControls];

export function createDevControls(context: DevContext): DevControl[] {
  return CONTROL_FACTORIES.flatMap((createControls) => createControls(context));
}
