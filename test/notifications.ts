import { refreshEntitlement } from '../src/store/billing/entitlement';
import { digestSetting } from '../src/store/digest/digestSettings';
import { requestPermissionOnce } from '../src/store/notifications/permissions';
import { defineBackgroundTask } from '../src/store/session/backgroundTask';
import type { DigestSettings } from '../src/types/digest';
import type { LibraryChange } from '../src/types/records';
import { parseCalendarDate } from '../src/utils/calendarDate';
import { getSessionManager, type createTestSession } from './createTestSession';
import { buildWatchlistChange } from './libraryChanges';

type TestSession = Awaited<ReturnType<typeof createTestSession>>;

export function buildBellChange(
  titleId: string,
  alertOn = true,
): LibraryChange {
  return buildWatchlistChange({ id: titleId }, 1, alertOn);
}

/** Grants permission and registers the background task, as a first launch with a toggle on would. */
export async function prepareNotifications({ session, services }: TestSession) {
  await requestPermissionOnce(session);
  defineBackgroundTask(getSessionManager(services));
  await services.backgroundRefresh.registerTask();

  return {
    runTask: services.backgroundRefresh.runTask,
    getPending: () => services.notifier.state.getState().pending,
    getDelivered: () => services.notifier.state.getState().delivered,
    /** Moves the clock to a local time and delivers what is due, without running the app. */
    setClock(date: string, hour: number, minute = 0) {
      const time = parseCalendarDate(date).setHours(hour, minute);
      services.clock.setNow(new Date(time));
      services.notifier.deliverDueNotifications();
    },
  };
}

/** Starts a subscription and saves the digest settings, by default daily at 19:00. */
export async function enableDigest(
  { session, services }: TestSession,
  fields: Partial<DigestSettings> = {},
) {
  services.billing.setState('active');
  await refreshEntitlement(session);
  await session.settings.setValue(digestSetting, {
    hour: 19,
    minute: 0,
    frequency: 'daily',
    ...fields,
  });
}
