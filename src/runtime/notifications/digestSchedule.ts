import { Mutex } from 'async-mutex';

import {
  deleteDigests,
  selectDigests,
  updateDigestDeliveries,
} from '../../database/digests';
import {
  getDigestDates,
  planDigestNotification,
} from '../../domain/digestSchedule';
import { entitlementSetting } from '../../store/entitlementSetting';
import { digestSetting } from '../../store/notificationSettings';
import type { ScheduledNotification } from '../../types/notification';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { AppRuntime } from '../appRuntime';
import { getToday } from '../viewer';
import { digestKeys } from './digestKeys';
import { refreshPermissions } from './permissions';

/** `appliedKey` is in memory, so each launch sets the alarms again: Android drops them on a force stop. */
const getScheduleState = memoizeByReference((_runtime: AppRuntime) => ({
  mutex: new Mutex(),
  appliedKey: '',
}));

export function getScheduledDates({
  settings,
  services,
}: AppRuntime): string[] {
  return getDigestDates(
    settings.getValue(digestSetting),
    settings.getValue(entitlementSetting),
    services.clock.getNow(),
  );
}

async function applySchedule(
  runtime: AppRuntime,
  notifications: readonly ScheduledNotification[],
  pendingIds: readonly string[],
  canScheduleExactly: boolean,
): Promise<void> {
  const state = getScheduleState(runtime);
  const key = JSON.stringify([notifications, canScheduleExactly]);
  if (key !== state.appliedKey || pendingIds.length !== notifications.length) {
    state.appliedKey = '';
    await runtime.services.notifier.replaceSchedule(notifications);
    state.appliedKey = key;
  }
}

/** Brings the pending notifications in line with the settings and the stored digests. It sends no request. */
export function renewDigestSchedule(runtime: AppRuntime): Promise<void> {
  const { database, queryClient, services, settings } = runtime;
  return getScheduleState(runtime).mutex.runExclusive(async () => {
    const today = getToday(runtime);
    const digests = await selectDigests(database, { startDate: today });
    const permissions = await refreshPermissions(runtime);
    const pendingIds = await services.notifier.getPendingIds();
    const dates = getScheduledDates(runtime);
    const inputs = {
      settings: settings.getValue(digestSetting),
      dates: permissions.isGranted ? dates : [],
      pendingIds,
      now: services.clock.getNow(),
    };
    const plans = digests.map(digest => planDigestNotification(digest, inputs));

    await applySchedule(
      runtime,
      plans.flatMap(plan => plan.notification ?? []),
      pendingIds,
      permissions.canScheduleExactly,
    );
    if (plans.length > 0) {
      await updateDigestDeliveries(database, plans);
      // A digest that is no longer due must not turn into history.
      const obsoletePlans = plans.filter(
        ({ date, isDelivered }) =>
          date > today && !isDelivered && !dates.includes(date),
      );
      await deleteDigests(
        database,
        obsoletePlans.map(({ date }) => date),
      );
      void queryClient.invalidateQueries({ queryKey: digestKeys.nextDelivery });
    }
  });
}

/** Returns the date of the next scheduled notification, or `null` without one. */
export async function loadNextDeliveryDate(
  runtime: AppRuntime,
): Promise<string | null> {
  const now = runtime.services.clock.getNow().getTime();
  const digests = await selectDigests(runtime.database, {
    startDate: getToday(runtime),
  });
  return (
    digests.find(({ delivery }) => delivery && delivery.timestamp > now)
      ?.date ?? null
  );
}
