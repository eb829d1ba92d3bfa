import { formatShortDate, toCalendarDate } from './calendarDate';

/** Returns "at 18:20" for a `timestamp` on `today`, else "on 25 Nov". */
export function formatSavedTime(timestamp: number, today: string): string {
  const time = new Date(timestamp);
  const date = toCalendarDate(time);
  if (date !== today) {
    return `on ${formatShortDate(date, today)}`;
  }
  const hours = String(time.getHours()).padStart(2, '0');
  const minutes = String(time.getMinutes()).padStart(2, '0');
  return `at ${hours}:${minutes}`;
}
