import { useServices } from '../../hooks/useServices';
import type { LocationAccess } from '../../platform/location';
import { Button, type LinkAction, Notice, StateMessage } from '../ui';

type AccessProblem = { title: string; message: string; action: LinkAction };

/** Returns what is wrong with `access` and the step that fixes it, or null when it is precise. */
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

type Props = {
  access: LocationAccess;
  /** Shows a banner, to sit beside other content. */ isCompact?: boolean;
};

/** Explains why there is no precise position and offers the next step. Renders nothing with precise access. */
export function LocationAccessMessage({ access, isCompact }: Props) {
  const problem = useAccessProblem(access);
  if (!problem) return null;
  if (isCompact) return <Notice {...problem} />;
  return (
    <StateMessage
      icon="location-outline"
      tone={access === 'undetermined' ? 'accent' : 'warning'}
      title={problem.title}
      message={problem.message}
    >
      <Button {...problem.action} />
    </StateMessage>
  );
}
