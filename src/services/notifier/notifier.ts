import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../../types/notification';

export interface NotifierPermissions {
  isGranted: boolean;
  /** False on Android without "Alarms & reminders", where delivery may be late. */
  canScheduleExactly: boolean;
}

export type PressListener = (target: NotificationTarget) => void;

/** Local notifications. No push service is involved. */
export interface Notifier {
  getPermissions(): Promise<NotifierPermissions>;
  /** Shows the system prompt, unless the system has a final answer already. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Returns the ids of the notifications that are scheduled and not yet delivered. */
  getPendingIds(): Promise<string[]>;
  /** Makes `notifications` the only pending ones. Delivered ones stay. */
  replaceSchedule(
    notifications: readonly ScheduledNotification[],
  ): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each press once, including the one that launched the app. Returns a function that removes `listener`. */
  setPressListener(listener: PressListener): () => void;
}
