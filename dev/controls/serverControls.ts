import { showToast } from '../../src/components/ui';
import type { DevContext, DevControl } from '../menu/devControl';

export function createServerControls({ platform: { backend } }: DevContext): DevControl[] {
  function selectFake(availability: typeof backend.fake.availability): Promise<void> {
    backend.fake.availability = availability;
    return backend.setMode('memory');
  }

  function showSignInCodes(): void {
    const lines = [...backend.fake.codesByEmail].map(([email, code]) => `${email}: ${code}`);
    const message = lines.join('\n') || 'No code is in memory. The emulators print theirs in the terminal.';
    showToast({ tone: 'info', message });
  }

  return [
    {
      label: 'Server',
      actions: {
        Emulators: () => backend.setMode('emulators'),
        'In memory': () => selectFake('available'),
        Down: () => selectFake('unavailable'),
        Slow: () => selectFake('unresponsive'),
        'Show code': showSignInCodes,
      },
    },
  ];
}
