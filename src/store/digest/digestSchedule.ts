import {
  deleteDigests,
  selectDigests,
  updateDigestDeliveries,
} from '../../database/digests';
import {
  getDigestDates,
  planDigestNotification,
} from '../../domain/digest/digestSchedule';
import type { ScheduledNotification } from '../../types/notification';
import { entitlementSetting } from '../billing/billingSettings';
import { refreshPermissions } from '../notifications/permissions';
import { getToday } from '../profile/viewer';
import { invalidateSource } from '../session/queryClient';
import type { ViewerSession } from '../session/viewerSession';
import { digestSetting } from './digestSettings';

export function getScheduledDates({
  settings,
  services,
}: ViewerSession): string[] {
  return getDigestDates(
    settings.getValue(digestSetting),
    settings.getValue(entitlementSetting),
    services.clock.getNow(),
  );
}

async function applySchedule(
  session: ViewerSession,
  notifications: readonly ScheduledNotification[],
  pendingIds: readonly string[],
  canScheduleExactly: boolean,
): Promise<void> {
  const state = session.digest;
  const key = JSON.stringify([notifications, canScheduleExactly]);
  if (
    key !== state.appliedScheduleKey ||
    pendingIds.length !== notifications.length
  ) {
    state.appliedScheduleKey = '';
    await session.notifier.replaceSchedule(notifications);
    state.appliedScheduleKey = key;
  }
}

/** Updates the pending notifications from the settings and the stored digests. It sends no request. */
export function renewDigestSchedule(session: ViewerSession): Promise<void> {
  const { database, queryClient, services, settings } = session;
  return session.digest.scheduleMutex.runExclusive(async () => {
    const today = getToday(session);
    const digests = await selectDigests(database, { startDate: today });
    const permissions = await refreshPermissions(session);
    const pendingIds = await services.notifier.getPendingIds();
    const dates = getScheduledDates(session);
    const inputs = {
      settings: settings.getValue(digestSetting),
      dates: permissions.isGranted ? dates : [],
      pendingIds,
      now: services.clock.getNow(),
    };
    const plans = digests.map(digest => planDigestNotification(digest, inputs));

    await applySchedule(
      session,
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
      void invalidateSource(queryClient, 'digests');
    }
  });
}

/** Returns the date of the next scheduled notification, or `null` without one. */
export async function loadNextDeliveryDate(
  session: ViewerSession,
): Promise<string | null> {
  const now = session.services.clock.getNow().getTime();
  const digests = await selectDigests(session.database, {
    startDate: getToday(session),
  });
  return (
    digests.find(({ delivery }) => delivery && delivery.timestamp > now)
      ?.date ?? null
  );
}
