import type { DevContext, DevControl } from '../menu/devControl';

export function createSafetyControls({ platform }: DevContext): DevControl[] {
  const { links, sms, torch } = platform;

  function configureTorch(overrides: Partial<typeof torch>) {
    Object.assign(
      torch,
      { isPresent: true, access: 'granted', promptAnswer: 'granted', startResult: 'ready' },
      overrides,
    );
  }

  function setTelephony(isAvailable: boolean) {
    links.canDial = isAvailable;
    sms.canText = isAvailable;
  }

  return [
    {
      label: 'Torch',
      actions: {
        Working: () => configureTorch({}),
        'Not asked': () => configureTorch({ access: 'undetermined' }),
        'Prompt unanswered': () =>
          configureTorch({ access: 'undetermined', promptAnswer: new Promise(() => undefined) }),
        Denied: () => configureTorch({ access: 'denied' }),
        'No torch': () => configureTorch({ isPresent: false }),
        'Camera error': () => configureTorch({ startResult: 'error' }),
        'Never ready': () => configureTorch({ startResult: 'unresponsive' }),
      },
    },
    {
      label: 'Calls and texts',
      actions: { Available: () => setTelephony(true), Unavailable: () => setTelephony(false) },
    },
  ];
}
