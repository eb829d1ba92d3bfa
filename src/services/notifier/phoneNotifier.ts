import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import { colors } from '../../constants/theme';
import { SECOND_MS } from '../../constants/time';
import {
  notificationTargetSchema,
  type LocalNotification,
  type ScheduledNotification,
} from '../../types/notification';
import type { Logger } from '../logger/logger';
import type { SettingsStorage } from '../settingsStorage/settingsStorage';
import type { Notifier, NotifierPermissions } from './notifier';
import { createPressRecorder } from './pressHistory';
import { createPressQueue } from './pressQueue';

/** The limit is 50 on Android and 64 on iOS. */
const MAX_PENDING_COUNT = 50;
/** Notifee rejects a past timestamp, and iOS truncates one to whole seconds. */
const MIN_DELAY_MS = 2 * SECOND_MS;

const CHANNELS: (AndroidChannel & { id: LocalNotification['channel'] })[] = [
  {
    id: 'digest',
    name: 'Evening digest',
    description: 'Your pick, a film anniversary and a story.',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  {
    id: 'alerts',
    name: 'Watchlist alerts',
    description: 'When a title arrives on your platforms or leaves them.',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
];

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

function convertNotification(notification: LocalNotification): Notification {
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: notification.target,
    android: {
      channelId: notification.channel,
      smallIcon: 'ic_notification',
      color: colors.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default', threadId: notification.channel },
  };
}

async function getPermissions(): Promise<NotifierPermissions> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  return {
    isGranted: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function replaceSchedule(
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  const earliestNotifications = [...notifications]
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_PENDING_COUNT);
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
    pendingId => !earliestNotifications.some(({ id }) => id === pendingId),
  );
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }
  // Notifee silently drops an exact alarm that lacks SCHEDULE_EXACT_ALARM.
  const alarmType = (await getPermissions()).canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createChannels(CHANNELS);
  for (const notification of earliestNotifications) {
    await notifee.createTriggerNotification(convertNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(notification.timestamp, Date.now() + MIN_DELAY_MS),
      alarmManager: { type: alarmType },
    });
  }
}

/** Call it while the entry module loads: Notifee's background handler must exist before any render. */
export function createPhoneNotifier(
  storage: SettingsStorage,
  logger: Logger,
): Notifier {
  const pressQueue = createPressQueue();
  const recordPress = createPressRecorder(storage);

  async function handlePress(notification?: Notification): Promise<void> {
    const target = v.safeParse(notificationTargetSchema, notification?.data);
    if (!target.success || !notification?.id) {
      return;
    }
    const isFirstPress = await recordPress(notification.id).catch(error => {
      logger.logError('recordPress', error);
      return true;
    });
    if (isFirstPress) {
      pressQueue.publishPress(target.output);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermissions,
    replaceSchedule,
    async requestPermission() {
      await notifee.requestPermission({ badge: false });
    },
    // Notifee's own method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async showNotification(notification) {
      await notifee.createChannels(CHANNELS);
      await notifee.displayNotification(convertNotification(notification));
    },
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    setPressListener(listener) {
      void notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
      return pressQueue.setPressListener(listener);
    },
  };
}
