import type { DevContext, DevControl } from '../menu/devControl';

export function createServerControls({ platform }: DevContext): DevControl[] {
  const { backend, push } = platform;

  function selectFake(availability: typeof backend.fake.availability): Promise<void> {
    backend.fake.availability = availability;
    return backend.setMode('memory');
  }

  return [
    {
      label: 'Server',
      actions: {
        Emulators: () => backend.setMode('emulators'),
        'In memory': () => selectFake('available'),
        Down: () => selectFake('unavailable'),
        Slow: () => selectFake('unresponsive'),
      },
    },
    {
      label: 'Notification permission',
      actions: { Allowed: () => (push.permission = 'granted'), Denied: () => (push.permission = 'denied') },
    },
  ];
}
