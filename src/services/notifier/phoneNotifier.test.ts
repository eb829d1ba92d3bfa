import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Linking, Platform } from 'react-native';

import { createFakeLogger } from '../../../dev/fakes/fakeLogger';
import { createMemorySettingsStorage } from '../../../test/memorySettingsStorage';
import { DAY_MS } from '../../constants/time';
import { createPhoneNotifier } from './phoneNotifier';

// The published mock lacks one method.
jest.mock('@notifee/react-native', () => {
  const mock = require('@notifee/react-native/jest-mock');
  mock.default.openAlarmPermissionSettings = jest.fn();
  return mock;
});

const TARGET = { screen: 'Digest', date: '2026-11-26' } as const;
const PRESSED_NOTIFICATION = { id: 'digest-1', data: TARGET };
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: PRESSED_NOTIFICATION },
};
const library = jest.mocked(notifee);

function buildNotification(dayCount = 1, fields = {}) {
  return {
    id: `digest-${dayCount}`,
    channel: 'digest',
    title: 'Your evening digest',
    body: 'Alien turns 47',
    target: TARGET,
    timestamp: Date.now() + dayCount * DAY_MS,
    ...fields,
  } as const;
}

function setSystemSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

function getLastTrigger() {
  return library.createTriggerNotification.mock.lastCall[1];
}

async function addListener() {
  const listener = jest.fn();
  notifier.setPressListener(listener);
  await new Promise(setImmediate);
  return listener;
}

let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  setSystemSettings();
  library.getTriggerNotificationIds.mockResolvedValue([]);
  library.getInitialNotification.mockResolvedValue(null);
  notifier = createPhoneNotifier(
    createMemorySettingsStorage(),
    createFakeLogger(),
  );
});

describe('the schedule', () => {
  test('uses a one-shot exact trigger', async () => {
    const notification = buildNotification();

    await notifier.replaceSchedule([notification]);

    expect(getLastTrigger()).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timestamp,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('uses an inexact alarm without the exact-alarm permission', async () => {
    setSystemSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await notifier.replaceSchedule([buildNotification()]);

    expect(getLastTrigger().alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('gives an overdue notification a trigger that Notifee accepts', async () => {
    await notifier.replaceSchedule([buildNotification(-1)]);

    expect(() => validateTrigger(getLastTrigger())).not.toThrow();
  });

  test('cancels the pending notifications that it no longer holds', async () => {
    library.getTriggerNotificationIds.mockResolvedValue([
      'digest-1',
      'digest-2',
    ]);

    await notifier.replaceSchedule([buildNotification(1)]);

    expect(library.cancelTriggerNotifications.mock.calls).toEqual([
      [['digest-2']],
    ]);
  });

  test('keeps the earliest 50 notifications', async () => {
    await notifier.replaceSchedule(
      Array.from({ length: 60 }, (_, index) => buildNotification(60 - index)),
    );

    expect(
      library.createTriggerNotification.mock.calls.map(([{ id }]) => id),
    ).toEqual(Array.from({ length: 50 }, (_, index) => `digest-${index + 1}`));
  });

  test('is cancelled together with delivered notifications', async () => {
    await notifier.cancelAllNotifications();

    expect(library.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('a notification', () => {
  test.each(['digest', 'alerts'])(
    'uses the created channel %s',
    async channel => {
      await notifier.showNotification(buildNotification(1, { channel }));

      expect(library.createChannels).toHaveBeenCalledWith(
        expect.arrayContaining([expect.objectContaining({ id: channel })]),
      );
      expect(
        library.displayNotification.mock.lastCall[0].android.channelId,
      ).toBe(channel);
    },
  );

  test('passes Notifee’s validation with its target', async () => {
    await notifier.showNotification(buildNotification());

    const [notification] = library.displayNotification.mock.lastCall;
    expect(validateNotification(notification).data).toEqual(TARGET);
  });

  test.each([
    ['android', '&lt;b&gt;Tom &amp; Jerry'],
    ['ios', '<b>Tom & Jerry'],
  ])('keeps a name as text on %s', async (system, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', system);

    await notifier.showNotification(
      buildNotification(1, { title: '<b>Tom & Jerry' }),
    );

    expect(library.displayNotification.mock.lastCall[0].title).toBe(
      expectedTitle,
    );
  });
});

describe('permission', () => {
  test.each([
    ['DENIED', false],
    ['NOT_DETERMINED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('with status %s has isGranted %s', async (status, isGranted) => {
    setSystemSettings({ authorizationStatus: AuthorizationStatus[status] });

    expect(await notifier.getPermissions()).toMatchObject({ isGranted });
  });

  test('allows exact alarms on an Android version without that setting', async () => {
    setSystemSettings({ alarm: AndroidNotificationSetting.NOT_SUPPORTED });

    expect((await notifier.getPermissions()).canScheduleExactly).toBe(true);
  });

  test('is not requested by scheduling', async () => {
    await notifier.replaceSchedule([buildNotification()]);

    expect(library.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested without a badge', async () => {
    await notifier.requestPermission();

    expect(library.requestPermission).toHaveBeenCalledWith({ badge: false });
  });

  test('has its settings opened by Notifee on Android', async () => {
    await notifier.openNotificationSettings();

    expect(library.openNotificationSettings).toHaveBeenCalled();
  });

  test('has its settings opened by Linking on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifier.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('for exact alarms has its own settings page', async () => {
    await notifier.openExactAlarmSettings();

    expect(library.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});

describe('a press', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'is reported from %s',
    async method => {
      const listener = await addListener();

      await library[method].mock.lastCall[0](PRESS_EVENT);

      expect(listener.mock.calls).toEqual([[TARGET]]);
    },
  );

  test('is reported from a cold start', async () => {
    library.getInitialNotification.mockResolvedValue({
      notification: PRESSED_NOTIFICATION,
    });

    expect((await addListener()).mock.calls).toEqual([[TARGET]]);
  });

  test('is held until the app has rendered', async () => {
    await library.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect((await addListener()).mock.calls).toEqual([[TARGET]]);
  });

  test('is reported once when a cold start also raises an event', async () => {
    library.getInitialNotification.mockResolvedValue({
      notification: PRESSED_NOTIFICATION,
    });
    const listener = await addListener();

    await library.onForegroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a dismissal', { ...PRESS_EVENT, type: EventType.DISMISSED }],
    [
      'an unknown target',
      { ...PRESS_EVENT, detail: { notification: { data: { screen: 'X' } } } },
    ],
  ])('is not reported for %s', async (_, event) => {
    const listener = await addListener();

    await library.onForegroundEvent.mock.lastCall[0](event);

    expect(listener).not.toHaveBeenCalled();
  });
});
