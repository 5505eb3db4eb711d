import type { Unsubscribe } from './unsubscribe';

/** On Android the walker can silence each channel separately. */
export type NotificationChannel = 'dueBack' | 'drink' | 'offRoute';

type NotificationTrigger =
  | { type: 'immediate' }
  /** `timestampMs` must be in the future. */
  | { type: 'date'; timestampMs: number }
  /** Repeats until cancelled. `intervalS` must be at least 60. */
  | { type: 'interval'; intervalS: number };

export type LocalNotification = {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  trigger: NotificationTrigger;
};

/** Local notifications. They show in the foreground too, outlive the process, and need Push's permission. */
export interface Notifications {
  /** Replaces any notification with the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Also removes the notification from the tray if it has been delivered. */
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
  /** False only on Android, which may then deliver up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}
