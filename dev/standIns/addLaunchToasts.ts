import { showToast } from '../../src/components/ui';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';

const showLaunchToast = (target: string) =>
  showToast({ tone: 'info', message: `On a phone, this opens ${target}` });

const wrapWithToast = (openTarget: () => Promise<void>, target: string) => () =>
  openTarget().then(() => showLaunchToast(target));

/** Makes each fake that replaces the launch of another app name its target in a toast. */
export function addLaunchToasts({ billing, links, location, notifications }: FakePlatform): void {
  const { openUrl } = links;
  links.openUrl = (url) => openUrl(url).then(() => showLaunchToast(url));
  links.openAppSettings = wrapWithToast(links.openAppSettings, 'Fellmark’s page in the system settings');
  location.openLocationSettings = wrapWithToast(location.openLocationSettings, 'the location settings');
  notifications.openExactAlarmSettings = wrapWithToast(
    notifications.openExactAlarmSettings,
    '“Alarms & reminders”',
  );
  billing.openManage = wrapWithToast(billing.openManage, 'your subscriptions in the app store');
}
