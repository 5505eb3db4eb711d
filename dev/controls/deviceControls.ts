import type { DevContext, DevControl } from '../menu/devControl';

const MINUTE_MS = 60_000;

export function createDeviceControls({ platform }: DevContext): DevControl[] {
  const { clock, lifecycle, network, secureStorage, storage } = platform;

  function returnAfterFiveMinutes() {
    lifecycle.setState('background');
    clock.shiftNowMs(5 * MINUTE_MS);
    lifecycle.setState('active');
  }

  return [
    {
      label: 'Network',
      actions: { Online: () => (network.isConnected = true), Offline: () => (network.isConnected = false) },
    },
    {
      label: 'App',
      actions: {
        Foreground: () => lifecycle.setState('active'),
        Background: () => lifecycle.setState('background'),
        'Return after 5 min': returnAfterFiveMinutes,
      },
    },
    {
      label: 'Clock',
      actions: {
        '+10 min': () => clock.shiftNowMs(10 * MINUTE_MS),
        '+1 hour': () => clock.shiftNowMs(60 * MINUTE_MS),
        '+1 day': () => clock.shiftNowMs(24 * 60 * MINUTE_MS),
      },
    },
    {
      label: 'Storage',
      actions: {
        Working: () => Object.assign(storage.failures, { isReadFailing: false, isWriteFailing: false }),
        Full: () => (storage.failures.isWriteFailing = true),
        Unreadable: () => (storage.failures.isReadFailing = true),
      },
    },
    {
      label: 'Keychain',
      actions: {
        Working: () => (secureStorage.failures.isReadFailing = false),
        Unreadable: () => (secureStorage.failures.isReadFailing = true),
      },
    },
  ];
}
