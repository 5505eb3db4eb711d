import type { LinkAction } from '../components/ui';
import type { LocationAccess } from '../platform/location';
import { useServices } from './useServices';

type AccessProblem = { title: string; message: string; action: LinkAction };

/** Returns the text and recovery action for a location `access` that is not precise, or else null. */
export function useAccessProblem(access: LocationAccess): AccessProblem | null {
  const { locationAccess, platform } = useServices();
  const appSettingsAction = { label: 'Open Settings', onPress: () => platform.links.openAppSettings() };

  switch (access) {
    case 'undetermined':
      return {
        title: 'Fellmark needs your location',
        message: 'Your grid reference is worked out on this phone, with no signal needed.',
        action: { label: 'Allow location', onPress: locationAccess.requestForegroundAccess },
      };
    case 'denied':
      return {
        title: 'Location is off for Fellmark',
        message: 'Allow location in Settings to see your grid reference and record walks.',
        action: appSettingsAction,
      };
    case 'approximate':
      return {
        title: 'Precise location is off',
        message:
          'An approximate position can put you on the wrong hill. Turn on precise location in Settings.',
        action: appSettingsAction,
      };
    case 'servicesOff':
      return {
        title: 'Location is switched off',
        message:
          platform.device.os === 'ios'
            ? 'Turn on Location Services in Settings, under Privacy & Security.'
            : 'Turn on Location in your phone’s settings so that it can use GPS.',
        action: { label: 'Open Settings', onPress: () => platform.location.openLocationSettings() },
      };
    default:
      return null;
  }
}
