import type {
  DigestDelivery,
  DigestSettings,
  StoredDigest,
} from '../../types/digest';
import type { ScheduledNotification } from '../../types/notification';
import {
  addDays,
  getWeekday,
  parseCalendarDate,
  toCalendarDate,
  type Weekday,
} from '../../utils/calendarDate';
import { formatTimeOfDay } from '../../utils/formatTime';
import { isEntitled, type Entitlement } from '../billing/entitlement';

const SCHEDULE_DAY_COUNT = 30;
const THRICE_WEEKLY_DAYS: Weekday[] = ['monday', 'wednesday', 'friday'];

/** Returns the chosen wall-clock time on `date`. A time that daylight saving skips moves forward. */
export function getDeliveryTimestamp(
  date: string,
  { hour, minute }: DigestSettings,
): number {
  return parseCalendarDate(date).setHours(hour, minute, 0, 0);
}

/** Returns the dates with a digest, from today on. A subscription that will not renew ends them early. */
export function getDigestDates(
  settings: DigestSettings,
  entitlement: Entitlement | null,
  now: Date,
): string[] {
  if (settings.frequency === 'off' || !isEntitled(entitlement, now)) {
    return [];
  }
  const endTimestamp =
    entitlement?.expiresAt && !entitlement.willRenew
      ? Date.parse(entitlement.expiresAt)
      : Infinity;
  const today = toCalendarDate(now);
  return Array.from({ length: SCHEDULE_DAY_COUNT }, (_, dayCount) =>
    addDays(today, dayCount),
  ).filter(
    date =>
      (settings.frequency === 'daily' ||
        THRICE_WEEKLY_DAYS.includes(getWeekday(date))) &&
      getDeliveryTimestamp(date, settings) <= endTimestamp,
  );
}

interface ScheduleInputs {
  settings: DigestSettings;
  /** The dates on which a notification is due. */
  dates: readonly string[];
  /** The notifications that the system has yet to deliver. */
  pendingIds: readonly string[];
  now: Date;
}

interface DigestPlan {
  date: string;
  isDelivered: boolean;
  delivery: DigestDelivery | null;
  notification: ScheduledNotification | null;
}

/** Decides the notification of one digest, so that each date has exactly one, in any time zone. */
export function planDigestNotification(
  { date, picks, anniversary, delivery }: StoredDigest,
  { settings, dates, pendingIds, now }: ScheduleInputs,
): DigestPlan {
  const id = `digest-${date}`;
  const isPending = pendingIds.includes(id);
  if (delivery && delivery.timestamp <= now.getTime() && !isPending) {
    return { date, isDelivered: true, delivery, notification: null };
  }

  const timestamp = getDeliveryTimestamp(date, settings);
  const timeOfDay = formatTimeOfDay(settings);
  // An inexact alarm or an eastward flight leaves a notification pending past its time.
  const isOverdue = isPending && delivery?.timeOfDay === timeOfDay;
  const isDue = timestamp > now.getTime() || isOverdue;
  if (!anniversary || !dates.includes(date) || !isDue) {
    return { date, isDelivered: false, delivery: null, notification: null };
  }
  const contentsText =
    picks.length > 0
      ? 'Your pick and a story are inside.'
      : 'There’s a story inside, too.';
  return {
    date,
    isDelivered: false,
    delivery: { timestamp, timeOfDay },
    notification: {
      id,
      channel: 'digest',
      title: 'Your evening digest',
      // It never names the pick, which may be watched before delivery.
      body: `${anniversary.headline}. ${contentsText}`,
      target: { screen: 'Digest', date },
      timestamp,
    },
  };
}
