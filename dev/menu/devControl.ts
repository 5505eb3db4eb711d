import type { Services } from '../../src/services/createServices';
import type { DevPlatform } from '../createDevPlatform';

/** One row of the dev menu: a unique label, and a button for each action. */
export type DevControl = { label: string; actions: Record<string, () => unknown> };

/** The rows of the dev menu by section title, in display order. */
export type DevSections = Record<string, DevControl[]>;

export type DevContext = { platform: DevPlatform; services: Services };

/** What browser tests reach as `globalThis.fellmarkDev`. */
type DevHandle = DevContext & {
  runAction: (controlLabel: string, actionLabel: string) => Promise<void>;
};

declare global {
  var fellmarkDev: DevHandle;
}

export function createDevHandle(context: DevContext, controls: DevControl[]): DevHandle {
  return {
    ...context,
    async runAction(controlLabel, actionLabel) {
      const action = controls.find(({ label }) => label === controlLabel)?.actions[actionLabel];
      if (!action) throw new RangeError(`No dev control "${controlLabel}" has actionLabel "${actionLabel}"`);
      await action();
    },
  };
}
