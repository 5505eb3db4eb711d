import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DevContext, DevControl } from '../menu/devControl';

export function createDeviceControls({ platform }: DevContext): DevControl[] {
  const { clock, lifecycle, network, push, secureStorage, storage } = platform;

  function returnAfterFiveMinutes() {
    lifecycle.setState('background');
    clock.shiftNowMs(5 * millisecondsInMinute);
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
        '+10 min': () => clock.shiftNowMs(10 * millisecondsInMinute),
        '+1 hour': () => clock.shiftNowMs(millisecondsInHour),
        '+1 day': () => clock.shiftNowMs(millisecondsInDay),
      },
    },
    {
      label: 'Notification permission',
      actions: { Allowed: () => (push.permission = 'granted'), Denied: () => (push.permission = 'denied') },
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
