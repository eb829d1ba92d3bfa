import type { Notification } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;

/** Stands in for `NotifeeApiModule`, below Notifee's own JavaScript. */
export function createNativeNotifee(os: 'ios' | 'android') {
  const displayed: Notification[] = [];
  const scheduled = new Map<string | undefined, Notification>();
  let launchNotification: Notification | null = null;

  return {
    displayed,
    scheduled,
    /**
     * Android keeps the press in the activity's intent, which outlives a runtime. iOS sends an
     * event, and has no initial notification because scenes leave the launch options empty.
     */
    pressFromColdStart(notification: Notification): void {
      if (os === 'android') {
        launchNotification = notification;
      } else {
        DeviceEventEmitter.emit(EVENT_NAME, {
          type: PRESS_EVENT_TYPE,
          detail: { notification, pressAction: { id: 'default' } },
        });
      }
    },
    nativeModule: {
      ANDROID_API_LEVEL: 35,
      addListener() {},
      removeListeners() {},
      getInitialNotification: async () =>
        launchNotification && {
          notification: launchNotification,
          pressAction: { id: 'default' },
        },
      getNotificationSettings: async () => ({
        authorizationStatus: 1,
        android: { alarm: 1 },
      }),
      async createChannels() {},
      async displayNotification(notification: Notification) {
        displayed.push(notification);
      },
      async createTriggerNotification(notification: Notification) {
        scheduled.set(notification.id, notification);
      },
      getTriggerNotificationIds: async () => [...scheduled.keys()],
      cancelAllNotifications: async () => scheduled.clear(),
    },
  };
}
