import { showToast } from '../../src/components/ui';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';

const POLL_INTERVAL_MS = 500;

/** Shows each local notification as a toast when it is due. */
export function startNotificationToasts({ notifications }: FakePlatform): void {
  setInterval(() => {
    notifications.deliverDueNotifications();
    for (const { id, title, body } of notifications.delivered.splice(0)) {
      const action = { label: 'Open', onPress: () => notifications.tapNotification(id) };
      showToast({ tone: 'info', message: `${title}\n${body}`, action });
    }
  }, POLL_INTERVAL_MS);
}
