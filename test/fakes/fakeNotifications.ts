import type { Clock } from '../../src/platform/clock';
import type { LocalNotification } from '../../src/platform/notifications';
import { createEmitter } from './createEmitter';

/** Holds a schedule that, like the system's, outlives the services. It delivers only when told to. */
export function createFakeNotifications(clock: Clock) {
  const taps = createEmitter<string>();
  let launchTapId: string | null = null;

  function addToSchedule(notification: LocalNotification): void {
    const { id, trigger } = notification;
    if (trigger.type === 'immediate') {
      notifications.delivered.push(notification);
    } else {
      const dueAtMs =
        trigger.type === 'date' ? trigger.timestampMs : clock.getNowMs() + trigger.intervalS * 1000;
      if (dueAtMs <= clock.getNowMs())
        throw new RangeError(`dueAtMs must be in the future; received ${dueAtMs}`);
      notifications.scheduled.set(id, { ...notification, dueAtMs });
    }
  }

  const notifications = {
    scheduled: new Map<string, LocalNotification & { dueAtMs: number }>(),
    delivered: [] as LocalNotification[],
    areExactAlarmsAllowed: true,
    isSchedulingFailing: false,

    async scheduleNotification(notification: LocalNotification): Promise<void> {
      if (notifications.isSchedulingFailing) throw new Error(`Failed to schedule id "${notification.id}"`);
      addToSchedule(notification);
    },
    async cancelNotification(id: string): Promise<void> {
      notifications.scheduled.delete(id);
    },
    listScheduledIds: async (): Promise<string[]> => [...notifications.scheduled.keys()],
    subscribeToTaps(listener: (id: string) => void) {
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return taps.subscribe(listener);
    },
    canScheduleExactAlarms: async (): Promise<boolean> => notifications.areExactAlarmsAllowed,
    async openExactAlarmSettings(): Promise<void> {
      notifications.areExactAlarmsAllowed = true;
    },

    /** Moves each notification whose time has come to `delivered`. */
    deliverDueNotifications(): void {
      for (const notification of [...notifications.scheduled.values()]) {
        if (notification.dueAtMs > clock.getNowMs()) continue;
        notifications.delivered.push(notification);
        notifications.scheduled.delete(notification.id);
        if (notification.trigger.type === 'interval') addToSchedule(notification);
      }
    },
    /** A tap made before the app subscribes is the one that launches it. */
    tapNotification(id: string): void {
      if (taps.getListenerCount() === 0) launchTapId = id;
      taps.emit(id);
    },
  };
  return notifications;
}
