import type { Platform } from '../../types/catalogue';
import type { LocalNotification } from '../../types/notification';
import { toCalendarDate } from '../../utils/calendarDate';
import { formatLeavingDate } from '../catalogue/availabilityWindow';
import { getSeasonCount } from '../series/seriesStatus';
import type { Alert } from './alerts';

/** Beyond this, the last notification sums up the rest. */
const MAX_NOTIFICATION_COUNT = 5;
const KIND_ORDER: Alert['kind'][] = ['leaving', 'newSeason', 'arrived', 'left'];

function describeAlert(
  { kind, title, platformId, leavingOn }: Alert,
  platforms: readonly Platform[],
  today: string,
): Pick<LocalNotification, 'title' | 'body'> {
  const { name } = title;
  const platformName =
    platforms.find(({ id }) => id === platformId)?.name ?? 'your platforms';
  const lastDay = leavingOn && formatLeavingDate(leavingOn, today);
  switch (kind) {
    case 'arrived':
      return {
        title: `${name} has arrived`,
        body: lastDay
          ? `It’s on ${platformName} now, but its last day is ${lastDay}.`
          : `It’s on ${platformName} now.`,
      };
    case 'leaving':
      return {
        title: `${name} is leaving soon`,
        body: `Its last day on ${platformName} is ${lastDay}.`,
      };
    case 'newSeason':
      return {
        title: `${name} has a new season`,
        body: `Season ${getSeasonCount(title)} is out. The series is ${platformId ? `on ${platformName}` : 'not on your platforms yet'}.`,
      };
    case 'left':
      return {
        title: `${name} has left your platforms`,
        body: 'We’ll tell you if it comes back.',
      };
  }
}

/** Returns one notification an alert, the most urgent first, up to `MAX_NOTIFICATION_COUNT`. */
export function buildAlertNotifications(
  alerts: readonly Alert[],
  platforms: readonly Platform[],
  now: Date,
): LocalNotification[] {
  const notifications = KIND_ORDER.flatMap(kind =>
    alerts.filter(alert => alert.kind === kind),
  ).map((alert): LocalNotification => ({
    ...describeAlert(alert, platforms, toCalendarDate(now)),
    id: `alert-${now.getTime()}-${alert.title.id}`,
    channel: 'alerts',
    target: { screen: 'TitleDetail', titleId: alert.title.id },
  }));
  if (notifications.length <= MAX_NOTIFICATION_COUNT) {
    return notifications;
  }
  const summarized = notifications.slice(MAX_NOTIFICATION_COUNT - 1);
  return [
    ...notifications.slice(0, MAX_NOTIFICATION_COUNT - 1),
    {
      id: `alert-${now.getTime()}`,
      channel: 'alerts',
      title: `${summarized.length} more changes on your watchlist`,
      body: summarized.map(({ title }) => `${title}.`).join(' '),
      target: { screen: 'Library' },
    },
  ];
}
